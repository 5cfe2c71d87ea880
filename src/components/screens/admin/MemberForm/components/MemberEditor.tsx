import { useWatch } from 'react-hook-form';

import {
  Button,
  ChoiceField,
  DraftBanner,
  FormScreen,
  type Option,
  ScreenHeader,
  TextField,
} from 'src/components/common';
import { MEMBER_LABELS } from 'src/components/screens/admin/MemberForm/schema';
import { useMemberForm } from 'src/components/screens/admin/MemberForm/useMemberForm';
import type { User } from 'src/networking/users';
import { ROLE_LABELS } from 'src/utils/roles';

const ROLE_OPTIONS: Option<User['role']>[] = [
  { value: 'sales', label: ROLE_LABELS.sales, icon: 'briefcase-outline' },
  {
    value: 'manager',
    label: ROLE_LABELS.manager,
    icon: 'shield-account-outline',
  },
];

const ROLE_HINTS: Record<User['role'], string> = {
  sales: 'Sees only their own work.',
  manager: "Sees everyone's work and manages the team.",
};

interface MemberEditorProps {
  title: string;
  member?: User;
}

export function MemberEditor({ title, member }: MemberEditorProps) {
  const { form, submit, isSubmitting, errorMessage, ...draft } =
    useMemberForm(member);
  const { control, setFocus } = form;
  const role = useWatch({ control, name: 'role' });
  return (
    <FormScreen
      header={<ScreenHeader title={title} variant="close" />}
      errorMessage={errorMessage}
      footer={
        <Button
          label={member ? 'Save member' : 'Send invite'}
          icon={member ? undefined : 'send'}
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      {draft.hasRestoredDraft && <DraftBanner onDiscard={draft.discardDraft} />}
      <TextField
        control={control}
        name="name"
        label={MEMBER_LABELS.name}
        variant="name"
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <TextField
        control={control}
        name="email"
        label={MEMBER_LABELS.email}
        hint={
          member
            ? 'They sign in with this address.'
            : 'They get a code to join, valid for 7 days.'
        }
        variant="email"
        placeholder="name@company.com"
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('region')}
      />
      <TextField
        control={control}
        name="region"
        label={MEMBER_LABELS.region}
        variant="name"
        placeholder="Optional"
        returnKeyType="done"
      />
      <ChoiceField
        control={control}
        name="role"
        label={MEMBER_LABELS.role}
        hint={ROLE_HINTS[role]}
        options={ROLE_OPTIONS}
      />
    </FormScreen>
  );
}
