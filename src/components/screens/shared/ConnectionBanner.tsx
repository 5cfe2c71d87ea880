import { Banner } from 'src/components/common';
import { useIsOnline } from 'src/hooks/services';

interface ConnectionBannerProps {
  errorMessage: string | null;
  onRetry(): void;
}

/** The offline and error states of a screen that is not a `PagedList`. */
export function ConnectionBanner({
  errorMessage,
  onRetry,
}: ConnectionBannerProps) {
  if (!useIsOnline()) {
    return (
      <Banner
        icon="wifi-off"
        message="You're offline. Showing what's saved on this phone."
      />
    );
  }
  return errorMessage ? (
    <Banner
      tone="danger"
      message={errorMessage}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  ) : null;
}
