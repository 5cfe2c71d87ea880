import { showToast } from 'src/components/common';
import { useUpdateOrganization } from 'src/hooks/organization';
import { useCloseScreen } from 'src/hooks/useCloseScreen';
import { type DraftedForm, useDraftedForm } from 'src/hooks/useDraftedForm';
import { type FormSubmission, useFormSubmit } from 'src/hooks/useFormSubmit';
import type { Organization } from 'src/networking/organization';
import { getTimeZone } from 'src/utils/dates';
import { formatDecimalInput } from 'src/utils/decimals';

import { COMPANY_LABELS, companySchema, type CompanyValues } from './schema';

/** A new organization starts in the phone's zone, and must pick a currency. */
function getInitialValues(organization: Organization): CompanyValues {
  const isSetUp = organization.name !== null;
  return {
    name: organization.name ?? '',
    currency: isSetUp ? organization.currency : '',
    timeZone: isSetUp ? organization.timeZone : getTimeZone(),
    address: organization.address,
    taxNumber: organization.taxNumber,
    defaultTaxPct: formatDecimalInput(organization.defaultTaxPct),
    defaultValidityDays: String(organization.defaultValidityDays),
    defaultTerms: organization.defaultTerms,
  };
}

export function useCompanyForm(
  organization: Organization,
): DraftedForm<CompanyValues> & FormSubmission {
  const closeScreen = useCloseScreen();
  const { mutateAsync: updateOrganization } = useUpdateOrganization();
  const draftedForm = useDraftedForm<CompanyValues>({
    formKey: 'company',
    schema: companySchema,
    initialValues: getInitialValues(organization),
  });

  async function saveCompany(values: CompanyValues): Promise<void> {
    await updateOrganization({
      ...values,
      defaultValidityDays: Number(values.defaultValidityDays),
    });
    draftedForm.removeDraft();
    showToast('Company saved');
    closeScreen();
  }

  const submission = useFormSubmit(
    draftedForm.form,
    COMPANY_LABELS,
    saveCompany,
  );
  return { ...draftedForm, ...submission };
}
