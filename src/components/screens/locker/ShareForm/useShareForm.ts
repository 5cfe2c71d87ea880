import { useMutation } from '@tanstack/react-query';

import { showErrorToast, showToast } from 'src/components/common';
import { useCreateShare } from 'src/hooks/shares';
import { useCloseScreen } from 'src/hooks/useCloseScreen';
import { type DraftedForm, useDraftedForm } from 'src/hooks/useDraftedForm';
import { type FormSubmission, useFormSubmit } from 'src/hooks/useFormSubmit';
import type { LockerFile } from 'src/networking/locker';
import { usePlatform } from 'src/platform';

import { SHARE_LABELS, shareSchema, type ShareValues } from './schema';

interface ShareForm extends DraftedForm<ShareValues>, FormSubmission {
  /** Creates a link without a recipient and opens the phone's share sheet. */
  openShareSheet(): void;
  isOpeningShareSheet: boolean;
}

export function useShareForm(file: LockerFile): ShareForm {
  const closeScreen = useCloseScreen();
  const { shareSheet } = usePlatform();
  const { mutateAsync: createShare } = useCreateShare(file.storageId);
  const draftedForm = useDraftedForm<ShareValues>({
    formKey: `share.${file.id}`,
    schema: shareSchema,
    initialValues: { recipientEmail: '', message: '' },
  });
  const { form, removeDraft } = draftedForm;

  const submission = useFormSubmit(form, SHARE_LABELS, async values => {
    await createShare(values);
    showToast(`Sending the link to ${values.recipientEmail}`);
    removeDraft();
    closeScreen();
  });

  const sheetSharing = useMutation({
    async mutationFn() {
      if (await form.trigger('message')) {
        const url = await createShare({ message: form.getValues('message') });
        // A dismissed sheet looks like a completed share, so the form stays.
        await shareSheet.shareLink({ url, title: file.title });
      }
    },
    onError: showErrorToast,
  });

  return {
    ...draftedForm,
    ...submission,
    openShareSheet: sheetSharing.mutate,
    isOpeningShareSheet: sheetSharing.isPending,
  };
}
