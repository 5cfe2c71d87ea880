import { useState } from 'react';

import { Badge, Banner, ConfirmSheet } from 'src/components/common';
import { getErrorCodeMessage } from 'src/networking/errorMessages';
import type { QueuedWrite } from 'src/offline/outbox';

export function SyncBadge({ write }: { write: QueuedWrite<unknown> }) {
  return write.refusal ? (
    <Badge label="Not synced" tone="danger" />
  ) : (
    <Badge label="Pending" tone="warning" />
  );
}

interface SyncBannerProps {
  write: QueuedWrite<unknown> | undefined;
  /** Names the record in the confirmation, such as the contact's name. */
  recordName: string;
  onEdit(): void;
  onDiscard(): void;
}

/** Explains a queued write on a detail screen, and resolves a refused one. */
export function SyncBanner({
  write,
  recordName,
  onEdit,
  onDiscard,
}: SyncBannerProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  if (!write) {
    return null;
  }
  if (!write.refusal) {
    return (
      <Banner
        icon="cloud-upload-outline"
        message="Pending. Saved on this phone, and will sync automatically."
      />
    );
  }
  return (
    <>
      <Banner
        tone="danger"
        message={`Not synced. ${getErrorCodeMessage(write.refusal.code)}`}
        action={{ label: 'Edit', onPress: onEdit }}
        secondaryAction={{
          label: 'Discard',
          onPress: () => setIsConfirming(true),
        }}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Discard your changes?"
        message={`Your unsynced changes for ${recordName} will be removed from this phone.`}
        confirmLabel="Discard changes"
        onConfirm={() => {
          setIsConfirming(false);
          onDiscard();
        }}
      />
    </>
  );
}
