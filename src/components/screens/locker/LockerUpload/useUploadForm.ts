import { joiResolver } from '@hookform/resolvers/joi';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { showToast } from 'src/components/common';
import {
  convertToDetails,
  DETAILS_LABELS,
  detailsSchema,
  type DetailsValues,
  suggestTitle,
} from 'src/components/screens/locker/detailsSchema';
import { useLockerUpload } from 'src/hooks/locker';
import { type FormSubmission, useFormSubmit } from 'src/hooks/useFormSubmit';
import { hasErrorCode } from 'src/networking/errors';
import type { LocalFile } from 'src/platform';

interface UploadForm extends FormSubmission {
  form: UseFormReturn<DetailsValues>;
  uploadFraction: number | null;
  cancelUpload(): void;
  hasUnsavedWork: boolean;
}

export function useUploadForm(file: LocalFile): UploadForm {
  const navigation = useNavigation();
  const { addToLocker, ...upload } = useLockerUpload(file);
  const [isUploaded, setIsUploaded] = useState(false);
  const form = useForm<DetailsValues>({
    defaultValues: { title: suggestTitle(file.name), tags: '' },
    resolver: joiResolver(detailsSchema),
  });

  async function uploadFile(values: DetailsValues): Promise<void> {
    try {
      await addToLocker(convertToDetails(values));
      showToast('File uploaded');
      setIsUploaded(true);
    } catch (error) {
      if (!hasErrorCode(error, 'cancelled')) {
        throw error;
      }
      showToast('Upload cancelled', { tone: 'info' });
    }
  }

  // Leaving waits for the render in which `hasUnsavedWork` is false.
  useEffect(() => {
    if (isUploaded) {
      navigation.goBack();
    }
  }, [isUploaded, navigation]);

  const submission = useFormSubmit(form, DETAILS_LABELS, uploadFile);
  const { isDirty, isSubmitting } = form.formState;
  const hasUnsavedWork = (isDirty || isSubmitting) && !isUploaded;
  return { form, hasUnsavedWork, ...upload, ...submission };
}
