import { showToast } from 'src/components/common';
import { showInviteToast } from 'src/components/screens/admin/memberInvite';
import { useCloseScreen } from 'src/hooks/useCloseScreen';
import { type DraftedForm, useDraftedForm } from 'src/hooks/useDraftedForm';
import { type FormSubmission, useFormSubmit } from 'src/hooks/useFormSubmit';
import { useCreateUser, useUpdateUser } from 'src/hooks/users';
import type { User } from 'src/networking/users';

import { MEMBER_LABELS, memberSchema, type MemberValues } from './schema';

/** Edits `member`, or invites a new member without it. */
export function useMemberForm(
  member: User | undefined,
): DraftedForm<MemberValues> & FormSubmission {
  const closeScreen = useCloseScreen();
  const { mutateAsync: createUser } = useCreateUser();
  const { mutateAsync: updateUser } = useUpdateUser();
  const draftedForm = useDraftedForm<MemberValues>({
    formKey: `member.${member?.id ?? 'new'}`,
    schema: memberSchema,
    initialValues: {
      name: member?.name ?? '',
      email: member?.email ?? '',
      role: member?.role ?? 'sales',
      region: member?.region ?? '',
    },
  });

  async function saveMember(values: MemberValues): Promise<void> {
    const fields = { ...values, region: values.region || null };
    if (member) {
      await updateUser({ id: member.id, ...fields });
      showToast('Member saved');
    } else {
      showInviteToast(await createUser(fields));
    }
    draftedForm.removeDraft();
    closeScreen();
  }

  const submission = useFormSubmit(draftedForm.form, MEMBER_LABELS, saveMember);
  return { ...draftedForm, ...submission };
}
