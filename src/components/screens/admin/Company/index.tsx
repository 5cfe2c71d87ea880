import {
  Button,
  DraftBanner,
  FieldRow,
  FormScreen,
  RecordView,
  ScreenHeader,
  SectionHeader,
  TextField,
} from 'src/components/common';
import { RegionalField } from 'src/components/screens/admin/RegionalField';
import { useOrganizationRecord } from 'src/hooks/organization';
import type { Organization } from 'src/networking/organization';

import { LogoCard } from './components/LogoCard';
import { COMPANY_LABELS, MAX_ADDRESS_LENGTH, MAX_TERMS_LENGTH } from './schema';
import { useCompanyForm } from './useCompanyForm';

const TITLE = 'Company';

export function CompanyScreen() {
  return (
    <RecordView
      state={useOrganizationRecord()}
      title={TITLE}
      missingTitle="Company not found"
    >
      {organization => <CompanyEditor organization={organization} />}
    </RecordView>
  );
}

function CompanyEditor({ organization }: { organization: Organization }) {
  const { form, submit, isSubmitting, errorMessage, ...draft } =
    useCompanyForm(organization);
  const { control } = form;
  return (
    <FormScreen
      header={<ScreenHeader title={TITLE} />}
      errorMessage={errorMessage}
      footer={
        <Button
          label="Save company"
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      {draft.hasRestoredDraft && <DraftBanner onDiscard={draft.discardDraft} />}
      <TextField
        control={control}
        name="name"
        label={COMPANY_LABELS.name}
        variant="name"
        textContentType="organizationName"
        returnKeyType="done"
      />
      <RegionalField
        kind="currency"
        control={control}
        name="currency"
        label={COMPANY_LABELS.currency}
        hint="For new quotations and products. Existing ones keep theirs."
      />
      <RegionalField
        kind="timeZone"
        control={control}
        name="timeZone"
        label={COMPANY_LABELS.timeZone}
        hint="Decides a quotation's date, and when it expires."
      />
      <SectionHeader title="Letterhead" />
      <LogoCard storageId={organization.logoStorageId} />
      <TextField
        control={control}
        name="address"
        label={COMPANY_LABELS.address}
        variant="multiline"
        isCompact
        placeholder="Optional"
        autoComplete="street-address"
        characterLimit={MAX_ADDRESS_LENGTH}
      />
      <TextField
        control={control}
        name="taxNumber"
        label={COMPANY_LABELS.taxNumber}
        placeholder="Optional"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <SectionHeader title="Quotation defaults" />
      <FieldRow>
        <TextField
          control={control}
          name="defaultTaxPct"
          label={COMPANY_LABELS.defaultTaxPct}
          variant="decimal"
          suffix="%"
        />
        <TextField
          control={control}
          name="defaultValidityDays"
          label={COMPANY_LABELS.defaultValidityDays}
          variant="decimal"
          inputMode="numeric"
          suffix="days"
        />
      </FieldRow>
      <TextField
        control={control}
        name="defaultTerms"
        label={COMPANY_LABELS.defaultTerms}
        hint="Printed at the end of a quotation."
        variant="multiline"
        placeholder="Payment, delivery, warranty"
        characterLimit={MAX_TERMS_LENGTH}
      />
    </FormScreen>
  );
}
