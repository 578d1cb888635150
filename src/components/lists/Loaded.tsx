import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LiveValue } from '../../hooks/liveState';
import { useStaleBanner } from '../feedback/useStaleBanner';
import { Screen } from '../layout/Screen';
import { EmptyState } from './EmptyState';
import { FailedState } from './FailedState';
import { Skeleton } from './Skeleton';

interface LoadedProps<Value> {
  live: LiveValue<Value>;
  /** For children that draw their own `Screen`: the title of the one shown until then. */
  screenTitle?: string;
  /** Shown when the record does not exist. */
  missing?: ReactNode;
  children(value: Value): ReactNode;
}

export function Loaded<Value>({
  live,
  screenTitle,
  missing,
  children,
}: LoadedProps<Value>): ReactNode {
  const { t } = useTranslation();
  useStaleBanner(live.stale);
  if (live.value !== null) {
    return children(live.value);
  }
  const state = {
    loading: <Skeleton rows={3} />,
    failed: <FailedState problem={live.problem} onRetry={live.retry} />,
    ready: missing ?? (
      <EmptyState
        icon="file-question-outline"
        tone="neutral"
        message={t('errors.common.notFound')}
      />
    ),
  }[live.status];
  return screenTitle ? <Screen title={screenTitle}>{state}</Screen> : state;
}
