import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  EmptyState,
  IconCircle,
  LoadError,
} from 'src/components/common';
import { getFileAppearance } from 'src/components/screens/shared/FileIcon';
import { TransferProgress } from 'src/components/screens/shared/TransferProgress';
import { getErrorMessage } from 'src/networking/errorMessages';
import { hasErrorCode } from 'src/networking/errors';
import { spacing } from 'src/theme';

interface DownloadProgressProps {
  fileName: string;
  fraction: number;
}

export function DownloadProgress({
  fileName,
  fraction,
}: DownloadProgressProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.progress}>
      <IconCircle {...getFileAppearance(fileName)} size="xl" />
      <TransferProgress label="Opening" fraction={fraction} />
      <Button
        variant="text"
        label="Cancel"
        onPress={() => navigation.goBack()}
      />
    </View>
  );
}

interface DownloadErrorProps {
  error: unknown;
  onRetry(): void;
}

export function DownloadError({ error, onRetry }: DownloadErrorProps) {
  if (hasErrorCode(error, 'offline')) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="warning"
        title="You're offline"
        message="This file isn't saved on this phone. Connect to open it."
        action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
      />
    );
  }
  const message = hasErrorCode(error, 'file_missing')
    ? "The file couldn't be saved. Free some space on this phone and retry."
    : getErrorMessage(error);
  return <LoadError message={message} onRetry={onRetry} />;
}

const styles = StyleSheet.create({
  progress: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xxxl,
  },
});
