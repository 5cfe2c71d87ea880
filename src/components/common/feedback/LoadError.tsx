import { EmptyState } from './EmptyState';

interface LoadErrorProps {
  message: string;
  onRetry(): void;
}

export function LoadError({ message, onRetry }: LoadErrorProps) {
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="danger"
      title="Couldn't load this"
      message={message}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}
