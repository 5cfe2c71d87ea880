import { useState } from 'react';

import {
  Badge,
  ConfirmSheet,
  ListRow,
  showErrorToast,
  showToast,
  TextLink,
} from 'src/components/common';
import {
  isShareActive,
  listShareBadges,
} from 'src/components/screens/locker/shareStatus';
import { useNow } from 'src/hooks/clock';
import { useCurrentUser } from 'src/hooks/services';
import { useRevokeShare } from 'src/hooks/shares';
import type { Share } from 'src/networking/shares';
import { formatDayTime } from 'src/utils/dates';
import { joinParts } from 'src/utils/text';

export function ShareRow({ share }: { share: Share }) {
  const now = useNow();
  const isOwnShare = useCurrentUser().id === share.sharedBy;
  const { mutate: revokeShare, isPending } = useRevokeShare(share.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const title = share.recipientEmail ?? 'Link for another app';

  function confirmRevocation() {
    revokeShare(undefined, {
      onSuccess: () => showToast('Link revoked'),
      onError: showErrorToast,
      onSettled: () => setIsConfirming(false),
    });
  }

  return (
    <>
      <ListRow
        title={title}
        subtitle={joinParts(
          formatDayTime(share.sentAt),
          isOwnShare ? '' : share.sharedByName,
        )}
        footer={listShareBadges(share, now).map(badge => (
          <Badge key={badge.label} {...badge} />
        ))}
        control={
          isShareActive(share, now) && (
            <TextLink
              color="danger"
              label="Revoke"
              accessibilityLabel={`Revoke: ${title}`}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Revoke this link?"
        message={`${
          share.recipientEmail ?? 'Anyone who has it'
        } will no longer be able to open the file.`}
        confirmLabel="Revoke link"
        isLoading={isPending}
        onConfirm={confirmRevocation}
      />
    </>
  );
}
