import { useEffect, useEffectEvent, useState } from 'react';

import { EmptyState } from 'src/components/common';
import { getFileAppearance } from 'src/components/screens/shared/FileIcon';
import { type LocalFile, usePlatform } from 'src/platform';

interface SystemViewerLauncherProps {
  file: LocalFile;
  hasPreviewFailed: boolean;
}

/** Opens `file` at once, unless the user expected the app's own preview. */
export function SystemViewerLauncher({
  file,
  hasPreviewFailed,
}: SystemViewerLauncherProps) {
  const { openInSystemViewer } = usePlatform().fileViewers;
  const [hasViewer, setHasViewer] = useState(true);

  function openFile() {
    openInSystemViewer(file).then(setHasViewer, () => setHasViewer(false));
  }

  const onMount = useEffectEvent(() => {
    if (!hasPreviewFailed) {
      openFile();
    }
  });
  useEffect(() => onMount(), []);

  function getTexts() {
    if (!hasViewer) {
      return {
        title: 'No app opens this file',
        message: 'Install an app for this type of file, or share a copy.',
      };
    }
    if (hasPreviewFailed) {
      return {
        title: "Can't preview this file",
        message: 'It may be damaged or protected by a password.',
      };
    }
    return {
      title: 'Ready to open',
      message: "This type of file opens in your phone's viewer.",
    };
  }

  return (
    <EmptyState
      {...getFileAppearance(file.name)}
      {...getTexts()}
      action={{
        label: 'Open in viewer',
        icon: 'open-in-new',
        onPress: openFile,
      }}
    />
  );
}
