import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ListRow, Text, Touchable } from 'src/components/common';
import { FileCover } from 'src/components/screens/locker/components/FileCover';
import type { LockerFile } from 'src/networking/locker';
import { sizes, spacing } from 'src/theme';
import { formatDay } from 'src/utils/dates';
import { formatFileSize, splitFileName } from 'src/utils/files';
import { joinParts } from 'src/utils/text';

const COVER_ASPECT_RATIO = 1.5;

function useOpenDetail(file: LockerFile): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('LockerFileDetail', { fileId: file.id });
}

function getTypeLabel(file: LockerFile): string {
  return splitFileName(file.name).extension.toUpperCase();
}

function getCaption(file: LockerFile): string {
  return joinParts(formatFileSize(file.sizeBytes), file.tags.join(', '));
}

export function FileCard({ file }: { file: LockerFile }) {
  return (
    <Touchable
      aria-label={joinParts(file.title, getTypeLabel(file), getCaption(file))}
      feedback="highlight"
      onPress={useOpenDetail(file)}
      style={styles.card}
    >
      <FileCover file={file} style={styles.cover} />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={2}>
          {file.title}
        </Text>
        <Text variant="caption" color="tertiary" numberOfLines={1}>
          {getCaption(file)}
        </Text>
      </View>
    </Touchable>
  );
}

export function FileRow({ file }: { file: LockerFile }) {
  return (
    <ListRow
      title={file.title}
      subtitle={joinParts(getTypeLabel(file), getCaption(file))}
      leading={<FileCover file={file} isCompact style={styles.thumbnail} />}
      timestamp={formatDay(file.createdAt)}
      onPress={useOpenDetail(file)}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.sm },
  cover: { aspectRatio: COVER_ASPECT_RATIO },
  texts: { padding: spacing.xs, paddingTop: spacing.sm },
  thumbnail: { width: sizes.control, height: sizes.control },
});
