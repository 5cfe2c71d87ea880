import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from 'src/components/common';
import { FileIcon } from 'src/components/screens/shared/FileIcon';
import { describeStoredFile, type StoredFile } from 'src/networking/files';
import type { LocalFile } from 'src/platform';
import { formatFileSize } from 'src/utils/files';

interface AttachmentRowProps {
  file: LocalFile | StoredFile;
  footer?: ReactNode;
  control?: ReactNode;
}

/** Opens the file in the viewer, from the phone or from the server. */
export function AttachmentRow({ file, footer, control }: AttachmentRowProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<FileIcon fileName={file.name} />}
      title={file.name}
      subtitle={formatFileSize(file.sizeBytes)}
      footer={footer}
      control={control}
      hasChevron={!control}
      onPress={() =>
        navigation.navigate('FileViewer', {
          title: file.name,
          file: 'path' in file ? file : describeStoredFile(file),
        })
      }
    />
  );
}
