import { showToast } from 'src/components/common';
import { useSaveStakeholder } from 'src/hooks/stakeholders';
import { useCloseScreen } from 'src/hooks/useCloseScreen';
import { type DraftedForm, useDraftedForm } from 'src/hooks/useDraftedForm';
import { type FormSubmission, useFormSubmit } from 'src/hooks/useFormSubmit';
import type {
  ProductReference,
  Stakeholder,
} from 'src/networking/stakeholders';

import {
  STAKEHOLDER_LABELS,
  stakeholderSchema,
  type StakeholderValues,
} from './schema';

export interface StakeholderFormOptions {
  /** Without it, the form creates a stakeholder. */
  stakeholder?: Stakeholder;
  /** Starts as selected, in addition to the stakeholder's own products. */
  product?: ProductReference;
}

export function useStakeholderForm({
  stakeholder,
  product,
}: StakeholderFormOptions): DraftedForm<StakeholderValues> & FormSubmission {
  const closeScreen = useCloseScreen();
  const { mutateAsync: saveStakeholder } = useSaveStakeholder();
  const otherProducts =
    stakeholder?.products.filter(({ id }) => id !== product?.id) ?? [];
  const draftedForm = useDraftedForm<StakeholderValues>({
    formKey: `stakeholder.${stakeholder?.id ?? 'new'}.${product?.id ?? 'any'}`,
    schema: stakeholderSchema,
    initialValues: {
      name: stakeholder?.name ?? '',
      email: stakeholder?.email ?? '',
      products: product ? [product, ...otherProducts] : otherProducts,
    },
  });

  async function saveValues({ name, email, products }: StakeholderValues) {
    const productIds = products.map(({ id }) => id);
    await saveStakeholder({ id: stakeholder?.id, name, email, productIds });
    draftedForm.removeDraft();
    showToast('Stakeholder saved');
    closeScreen();
  }

  const { form } = draftedForm;
  const submission = useFormSubmit(form, STAKEHOLDER_LABELS, saveValues);
  return { ...draftedForm, ...submission };
}
