import {
  Button,
  DraftBanner,
  FormScreen,
  RecordView,
  ScreenHeader,
  TextField,
} from 'src/components/common';
import { useStakeholder } from 'src/hooks/stakeholders';
import type { ProductReference } from 'src/networking/stakeholders';
import type { ScreenProps } from 'src/routes/types';

import { DeleteButton } from './components/DeleteButton';
import { ExistingStakeholderRow } from './components/ExistingStakeholderRow';
import { ProductsField } from './components/ProductsField';
import { STAKEHOLDER_LABELS } from './schema';
import {
  type StakeholderFormOptions,
  useStakeholderForm,
} from './useStakeholderForm';

const EDIT_TITLE = 'Edit stakeholder';

function StakeholderForm({ stakeholder, product }: StakeholderFormOptions) {
  const { form, submit, isSubmitting, errorMessage, ...draft } =
    useStakeholderForm({ stakeholder, product });
  const { control, setFocus } = form;
  return (
    <FormScreen
      header={
        <ScreenHeader
          variant="close"
          title={stakeholder ? EDIT_TITLE : 'New stakeholder'}
          actions={
            stakeholder && (
              <DeleteButton
                stakeholder={stakeholder}
                onDeleted={draft.removeDraft}
              />
            )
          }
        />
      }
      errorMessage={errorMessage}
      footer={
        <Button
          label="Save stakeholder"
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      {draft.hasRestoredDraft && <DraftBanner onDiscard={draft.discardDraft} />}
      {product && !stakeholder && <ExistingStakeholderRow />}
      <TextField
        control={control}
        name="name"
        label={STAKEHOLDER_LABELS.name}
        variant="name"
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <TextField
        control={control}
        name="email"
        label={STAKEHOLDER_LABELS.email}
        hint="They need no account."
        variant="email"
        placeholder="name@company.com"
        autoComplete="off"
        returnKeyType="done"
      />
      <ProductsField control={control} />
    </FormScreen>
  );
}

interface SavedStakeholderFormProps {
  stakeholderId: string;
  product?: ProductReference;
}

function SavedStakeholderForm({
  stakeholderId,
  product,
}: SavedStakeholderFormProps) {
  return (
    <RecordView
      state={useStakeholder(stakeholderId)}
      title={EDIT_TITLE}
      missingTitle="Stakeholder not found"
    >
      {stakeholder => (
        <StakeholderForm stakeholder={stakeholder} product={product} />
      )}
    </RecordView>
  );
}

export function StakeholderFormScreen({
  route,
}: ScreenProps<'StakeholderForm'>) {
  const { stakeholderId, product } = route.params ?? {};
  return stakeholderId ? (
    <SavedStakeholderForm stakeholderId={stakeholderId} product={product} />
  ) : (
    <StakeholderForm product={product} />
  );
}
