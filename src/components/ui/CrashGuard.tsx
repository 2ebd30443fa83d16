import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface Props {
  onBack?(): void;
  children: ReactNode;
}

/** Keeps a fault in one screen from taking the whole app down. */
export class CrashGuard extends Component<Props, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    return this.state.crashed ? (
      <Crashed
        onBack={this.props.onBack}
        onRetry={() => this.setState({ crashed: false })}
      />
    ) : (
      this.props.children
    );
  }
}

function Crashed({ onBack, onRetry }: { onBack?(): void; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <Screen onBack={onBack}>
      <EmptyState
        error
        icon="alert-circle-outline"
        title={t('common.crashTitle')}
        hint={t('common.crashHint')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
