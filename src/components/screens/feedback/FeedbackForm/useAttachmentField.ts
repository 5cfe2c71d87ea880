import { useEffect, useRef, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { showToast } from 'src/components/common';
import { useFeedbackActions } from 'src/hooks/feedback';
import type { LocalFile } from 'src/platform';

import type { FeedbackValues } from './schema';

export interface AttachmentFieldState {
  file: LocalFile | null;
  isImporting: boolean;
  attachFile(pickedFile: LocalFile): Promise<void>;
  detachFile(): void;
}

/** The form owns the files that it imports, but never `queuedFile`. */
export function useAttachmentField(
  { control, setValue }: UseFormReturn<FeedbackValues>,
  queuedFile: LocalFile | null,
): AttachmentFieldState {
  const { importAttachment, removeAttachment } = useFeedbackActions();
  const file = useWatch({ control, name: 'localAttachment' });
  const [isImporting, setIsImporting] = useState(false);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return {
    file,
    isImporting,
    async attachFile(pickedFile) {
      setIsImporting(true);
      try {
        const importedFile = await importAttachment(pickedFile);
        if (isMounted.current) {
          setValue('localAttachment', importedFile);
        } else {
          await removeAttachment(importedFile.path);
        }
      } catch {
        showToast("The file couldn't be saved. Free up space and try again.", {
          tone: 'error',
        });
      } finally {
        setIsImporting(false);
      }
    },
    detachFile() {
      setValue('localAttachment', null);
      if (file && file.path !== queuedFile?.path) {
        removeAttachment(file.path);
      }
    },
  };
}
