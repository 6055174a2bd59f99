import { Component, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatters } from '../hooks/useFormatters';
import { EmptyState } from './EmptyState';

function ErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useFormatters();
  return (
    <View className="flex-1 justify-center bg-background">
      <EmptyState
        icon="triangle-exclamation"
        tone="accent"
        title={t('common.errors.crashTitle')}
        message={t('common.errors.crashMessage')}
        action={{ label: t('common.actions.retry'), onPress: onRetry }}
      />
    </View>
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
