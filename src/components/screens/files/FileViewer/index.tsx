import { StyleSheet, View } from 'react-native';

import {
  IconButton,
  Screen,
  ScreenHeader,
  showToast,
  useBottomInset,
} from 'src/components/common';
import { useLoadedFile } from 'src/hooks/files';
import { type LocalFile, usePlatform } from 'src/platform';
import type { ScreenProps } from 'src/routes/types';

import { DownloadError, DownloadProgress } from './components/DownloadStatus';
import { FilePreview } from './components/FilePreview';

export function FileViewerScreen({ route }: ScreenProps<'FileViewer'>) {
  const { title, file: source } = route.params;
  const { shareSheet } = usePlatform();
  const { state, retry } = useLoadedFile(source);
  const paddingBottom = useBottomInset();

  function shareCopy(file: LocalFile) {
    shareSheet
      .shareFile(file)
      .catch(() => showToast("Couldn't share this file", { tone: 'error' }));
  }

  return (
    <Screen>
      <ScreenHeader
        title={title}
        actions={
          state.status === 'loaded' && (
            <IconButton
              icon="share-variant-outline"
              label="Share a copy"
              onPress={() => shareCopy(state.file)}
            />
          )
        }
      />
      <View style={[styles.content, { paddingBottom }]}>
        {state.status === 'loading' && (
          <DownloadProgress fileName={source.name} fraction={state.fraction} />
        )}
        {state.status === 'failed' && (
          <DownloadError error={state.error} onRetry={retry} />
        )}
        {state.status === 'loaded' && (
          <FilePreview title={title} file={state.file} uri={state.uri} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
