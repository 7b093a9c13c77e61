import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthLayout } from '../../../components/AuthLayout';
import { Button } from '../../../components/Button';
import { Typography } from '../../../components/Typography';
import type { CrashReporter } from '../../../services/types';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

function RecoveryScreen({ onRestart }: { onRestart(): void }) {
  const { t } = useTranslation('sync');
  return (
    <AuthLayout title={t('crash.title')} subtitle={t('crash.cause')}>
      <Typography>{t('crash.advice')}</Typography>
      <Button label={t('crash.action')} onPress={onRestart} />
    </AuthLayout>
  );
}

/** Reports a rendering error and offers to mount `children` again. The queues keep sending meanwhile. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error);
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
