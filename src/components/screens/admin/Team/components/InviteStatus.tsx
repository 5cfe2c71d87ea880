import { StyleSheet, View } from 'react-native';

import { Badge, showErrorToast, TextLink } from 'src/components/common';
import { showInviteToast } from 'src/components/screens/admin/memberInvite';
import { useResendInvite } from 'src/hooks/users';
import type { User } from 'src/networking/users';
import { sizes, spacing } from 'src/theme';

/** The second line of the row of a member who has not joined. */
export function InviteStatus({ member }: { member: User }) {
  const { mutateAsync: resendInvite, isPending } = useResendInvite();

  async function handleResend() {
    try {
      showInviteToast(await resendInvite(member.id));
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <View style={styles.line}>
      {member.inviteStatus === 'invite_failed' ? (
        <Badge label="Invite failed" tone="danger" />
      ) : (
        <Badge label="Invited" tone="warning" />
      )}
      <TextLink
        label={isPending ? 'Sending…' : 'Resend'}
        accessibilityLabel={`Resend invite to ${member.name}`}
        disabled={isPending}
        onPress={handleResend}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: -spacing.lg,
    paddingLeft: spacing.lg + sizes.circle.md + spacing.md,
    pointerEvents: 'box-none',
  },
});
