import { StyleSheet, View } from 'react-native';

import {
  TextLink,
  Button,
  DiscardGuard,
  FormScreen,
  ScreenHeader,
} from 'src/components/common';
import { DetailsFields } from 'src/components/screens/locker/components/DetailsFields';
import { FileSummary } from 'src/components/screens/locker/components/FileSummary';
import { TransferProgress } from 'src/components/screens/shared/TransferProgress';
import type { ScreenProps } from 'src/routes/types';
import { sizes, spacing } from 'src/theme';

import { useUploadForm } from './useUploadForm';

export function LockerUploadScreen({ route }: ScreenProps<'LockerUpload'>) {
  const { file } = route.params;
  const { form, uploadFraction, isSubmitting, ...upload } = useUploadForm(file);
  return (
    <FormScreen
      header={<ScreenHeader title="Upload to locker" variant="close" />}
      errorMessage={upload.errorMessage}
      footer={
        uploadFraction === null ? (
          <Button
            label="Upload"
            icon="tray-arrow-up"
            isLoading={isSubmitting}
            onPress={upload.submit}
          />
        ) : (
          <View style={styles.transfer}>
            <View style={styles.progress}>
              <TransferProgress label="Uploading" fraction={uploadFraction} />
            </View>
            <TextLink
              label="Cancel"
              accessibilityLabel="Cancel upload"
              onPress={upload.cancelUpload}
            />
          </View>
        )
      }
    >
      <FileSummary title={file.name} file={file} />
      <DetailsFields form={form} isReadOnly={isSubmitting} />
      <DiscardGuard isEnabled={upload.hasUnsavedWork} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  transfer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    minHeight: sizes.control,
  },
  progress: { flex: 1 },
});
