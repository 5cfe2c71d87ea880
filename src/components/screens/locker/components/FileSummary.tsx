import { ListRow, RowGroup } from 'src/components/common';
import { FileIcon } from 'src/components/screens/shared/FileIcon';
import { formatFileSize } from 'src/utils/files';

interface FileSummaryProps {
  title: string;
  file: { name: string; sizeBytes: number };
}

/** Names the file that a form is about. */
export function FileSummary({ title, file }: FileSummaryProps) {
  return (
    <RowGroup>
      <ListRow
        title={title}
        subtitle={formatFileSize(file.sizeBytes)}
        leading={<FileIcon fileName={file.name} />}
      />
    </RowGroup>
  );
}
