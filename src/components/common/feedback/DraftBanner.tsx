import { Banner } from './Banner';

export function DraftBanner({ onDiscard }: { onDiscard(): void }) {
  return (
    <Banner
      tone="info"
      icon="history"
      message="We kept what you typed last time."
      action={{ label: 'Discard', onPress: onDiscard }}
    />
  );
}
