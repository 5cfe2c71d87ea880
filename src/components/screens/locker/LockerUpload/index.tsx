import {
  Button,
  DiscardGuard,
  FormScreen,
  ScreenHeader,
} from 'src/components/common';
import { DetailsFields } from 'src/components/screens/locker/components/DetailsFields';
import { FileSummary } from 'src/components/screens/locker/components/FileSummary';
import { TransferProgress } from 'src/components/screens/shared/TransferProgress';
import type { ScreenProps } from 'src/routes/types';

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
          // Cancel is not where Upload was, so a double tap cannot hit it.
          <>
            <Button
              variant="secondary"
              label="Cancel upload"
              onPress={upload.cancelUpload}
            />
            <TransferProgress label="Uploading" fraction={uploadFraction} />
          </>
        )
      }
    >
      <FileSummary title={file.name} file={file} />
      <DetailsFields form={form} isReadOnly={isSubmitting} />
      <DiscardGuard isEnabled={upload.hasUnsavedWork} />
    </FormScreen>
  );
}
