import { Banner } from './Banner';

interface ConnectionBannerProps {
  isOffline?: boolean;
  offlineMessage?: string;
  errorMessage: string | null;
  onRetry(): void;
}

/** Says that the phone is offline, or that the last load failed. */
export function ConnectionBanner({
  isOffline,
  offlineMessage = "You're offline. Showing what's saved on this phone.",
  errorMessage,
  onRetry,
}: ConnectionBannerProps) {
  if (isOffline) {
    return <Banner icon="wifi-off" message={offlineMessage} />;
  }
  return errorMessage ? (
    <Banner
      tone="danger"
      message={errorMessage}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  ) : null;
}
