import {
  Button,
  DraftBanner,
  FormScreen,
  ScreenHeader,
  TextField,
} from 'src/components/common';
import { FileSummary } from 'src/components/screens/locker/components/FileSummary';
import { LockerFileView } from 'src/components/screens/locker/components/LockerFileView';
import type { LockerFile } from 'src/networking/locker';
import type { ScreenProps } from 'src/routes/types';

import { MAX_MESSAGE_LENGTH, SHARE_LABELS } from './schema';
import { useShareForm } from './useShareForm';

const TITLE = 'Share file';

function ShareForm({ file }: { file: LockerFile }) {
  const { form, ...sharing } = useShareForm(file);
  return (
    <FormScreen
      header={<ScreenHeader title={TITLE} variant="close" />}
      errorMessage={sharing.errorMessage}
      footer={
        <Button
          label="Send link"
          icon="send"
          isLoading={sharing.isSubmitting}
          onPress={sharing.submit}
        />
      }
    >
      {sharing.hasRestoredDraft && (
        <DraftBanner onDiscard={sharing.discardDraft} />
      )}
      <FileSummary title={file.title} file={file} />
      <TextField
        control={form.control}
        name="recipientEmail"
        label={SHARE_LABELS.recipientEmail}
        hint="They get a link that works for 7 days, with no sign-in."
        variant="email"
        placeholder="name@company.com"
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('message')}
      />
      <TextField
        control={form.control}
        name="message"
        label={SHARE_LABELS.message}
        variant="multiline"
        isCompact
        placeholder="Optional"
        characterLimit={MAX_MESSAGE_LENGTH}
      />
      <Button
        variant="secondary"
        icon="share-variant-outline"
        label="Share with another app"
        isLoading={sharing.isOpeningShareSheet}
        onPress={sharing.openShareSheet}
      />
    </FormScreen>
  );
}

export function ShareFormScreen({ route }: ScreenProps<'ShareForm'>) {
  return (
    <LockerFileView fileId={route.params.fileId} title={TITLE}>
      {file => <ShareForm file={file} />}
    </LockerFileView>
  );
}
