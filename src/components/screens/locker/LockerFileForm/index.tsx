import {
  Button,
  DraftBanner,
  FormScreen,
  ScreenHeader,
  showToast,
} from 'src/components/common';
import { DetailsFields } from 'src/components/screens/locker/components/DetailsFields';
import { FileSummary } from 'src/components/screens/locker/components/FileSummary';
import { LockerFileView } from 'src/components/screens/locker/components/LockerFileView';
import {
  convertToDetails,
  DETAILS_LABELS,
  detailsSchema,
  type DetailsValues,
} from 'src/components/screens/locker/detailsSchema';
import { useUpdateLockerFile } from 'src/hooks/locker';
import { useCloseScreen } from 'src/hooks/useCloseScreen';
import { useDraftedForm } from 'src/hooks/useDraftedForm';
import { useFormSubmit } from 'src/hooks/useFormSubmit';
import type { LockerFile } from 'src/networking/locker';
import type { ScreenProps } from 'src/routes/types';

const TITLE = 'Edit file';

function LockerFileForm({ file }: { file: LockerFile }) {
  const closeScreen = useCloseScreen();
  const { mutateAsync: updateFile } = useUpdateLockerFile(file.id);
  const { form, ...draft } = useDraftedForm<DetailsValues>({
    formKey: `lockerFile.${file.id}`,
    schema: detailsSchema,
    initialValues: { title: file.title, tags: file.tags.join(', ') },
  });

  async function saveDetails(values: DetailsValues) {
    await updateFile(convertToDetails(values));
    draft.removeDraft();
    showToast('File saved');
    closeScreen();
  }

  const { submit, isSubmitting, errorMessage } = useFormSubmit(
    form,
    DETAILS_LABELS,
    saveDetails,
  );
  return (
    <FormScreen
      header={<ScreenHeader title={TITLE} variant="close" />}
      errorMessage={errorMessage}
      footer={<Button label="Save" isLoading={isSubmitting} onPress={submit} />}
    >
      {draft.hasRestoredDraft && <DraftBanner onDiscard={draft.discardDraft} />}
      <FileSummary title={file.name} file={file} />
      <DetailsFields form={form} isReadOnly={isSubmitting} />
    </FormScreen>
  );
}

export function LockerFileFormScreen({ route }: ScreenProps<'LockerFileForm'>) {
  return (
    <LockerFileView fileId={route.params.fileId} title={TITLE}>
      {file => <LockerFileForm file={file} />}
    </LockerFileView>
  );
}
