import type { ReactNode } from 'react';

import { RecordView } from 'src/components/common';
import { useLockerFile } from 'src/hooks/locker';
import type { LockerFile } from 'src/networking/locker';

interface LockerFileViewProps {
  fileId: string;
  title: string;
  children(file: LockerFile): ReactNode;
}

export function LockerFileView({ fileId, ...props }: LockerFileViewProps) {
  const state = useLockerFile(fileId);
  return <RecordView {...props} state={state} missingTitle="File not found" />;
}
