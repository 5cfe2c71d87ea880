import { useState } from 'react';

import { type LocalFile, usePlatform } from 'src/platform';
import { createThemedStyles } from 'src/theme';
import { getFileFormat } from 'src/utils/files';

import { ImageView } from './ImageView';
import { SystemViewerLauncher } from './SystemViewerLauncher';

interface FilePreviewProps {
  title: string;
  file: LocalFile;
  uri: string;
}

export function FilePreview({ title, file, uri }: FilePreviewProps) {
  const styles = useStyles();
  const { PdfView, VideoView } = usePlatform().fileViewers;
  const [hasFailed, setHasFailed] = useState(false);
  const FileView = {
    pdf: PdfView,
    video: VideoView,
    image: ImageView,
    document: null,
    presentation: null,
    spreadsheet: null,
  }[getFileFormat(file.name)];

  if (!FileView || hasFailed) {
    return <SystemViewerLauncher file={file} hasPreviewFailed={hasFailed} />;
  }
  return (
    <FileView
      uri={uri}
      accessibilityLabel={title}
      onError={() => setHasFailed(true)}
      style={styles.view}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  view: { flex: 1, backgroundColor: colors.muted },
}));
