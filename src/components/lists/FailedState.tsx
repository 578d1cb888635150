import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Problem } from '../../domain/errors/AppError';
import { describeProblem } from '../../i18n/describeProblem';
import { EmptyState } from './EmptyState';

interface FailedStateProps {
  problem: Problem | null;
  onRetry(): void;
}

export function FailedState({ problem, onRetry }: FailedStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="negative"
      title={t('common.loadFailed')}
      message={describeProblem(t, problem ?? { code: 'common.unexpected' })}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
