import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Button,
  ButtonRow,
  DetailRow,
  RowGroup,
  ScreenHeader,
  ScrollScreen,
  SectionHeader,
  Text,
  Touchable,
} from 'src/components/common';
import { FileCover } from 'src/components/screens/locker/components/FileCover';
import { LockerFileView } from 'src/components/screens/locker/components/LockerFileView';
import { useOnlineGuard } from 'src/components/screens/locker/useOnlineGuard';
import { useCurrentUser } from 'src/hooks/services';
import { describeStoredFile } from 'src/networking/files';
import type { LockerFile } from 'src/networking/locker';
import type { ScreenProps } from 'src/routes/types';
import { radii, spacing } from 'src/theme';
import { formatDay } from 'src/utils/dates';
import { formatFileSize } from 'src/utils/files';
import { joinParts } from 'src/utils/text';

import { FileMenu } from './components/FileMenu';
import { RecentShares } from './components/RecentShares';

const TITLE = 'File';
const COVER_ASPECT_RATIO = 16 / 9;

function LockerFileDetail({ file }: { file: LockerFile }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const canEdit = user.id === file.ownerId || user.role === 'manager';
  const shareFile = useOnlineGuard(() =>
    navigation.navigate('ShareForm', { fileId: file.id }),
  );
  const openFile = () =>
    navigation.navigate('FileViewer', {
      title: file.title,
      file: describeStoredFile(file),
    });

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={TITLE}
          actions={canEdit && <FileMenu file={file} />}
        />
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="eye-outline"
            label="Open"
            onPress={openFile}
          />
          <Button
            icon="share-variant-outline"
            label="Share"
            onPress={shareFile}
          />
        </ButtonRow>
      }
    >
      <Touchable aria-label={`Preview ${file.title}`} onPress={openFile}>
        <FileCover file={file} style={styles.cover} />
      </Touchable>
      <View style={styles.heading}>
        <Text role="heading" variant="heading">
          {file.title}
        </Text>
        {file.tags.length > 0 && (
          <View style={styles.tags}>
            {file.tags.map(tag => (
              <Badge key={tag} label={tag} tone="neutral" />
            ))}
          </View>
        )}
      </View>
      <RecentShares storageId={file.storageId} />
      <SectionHeader title="Details" />
      <RowGroup>
        <DetailRow
          icon="file-outline"
          label="File"
          value={joinParts(file.name, formatFileSize(file.sizeBytes))}
        />
        <DetailRow
          icon="account-outline"
          label="Uploaded by"
          value={joinParts(file.ownerName, formatDay(file.createdAt))}
        />
      </RowGroup>
    </ScrollScreen>
  );
}

export function LockerFileDetailScreen({
  route,
}: ScreenProps<'LockerFileDetail'>) {
  return (
    <LockerFileView fileId={route.params.fileId} title={TITLE}>
      {file => <LockerFileDetail file={file} />}
    </LockerFileView>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: COVER_ASPECT_RATIO, borderRadius: radii.card },
  heading: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
