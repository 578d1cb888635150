import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  title: string;
  subtitle?: string;
  previousLabel?: string;
  nextLabel?: string;
  hasPrevious?: boolean;
  hasNext?: boolean;
  onPrevious(): void;
  onNext(): void;
}

export function Stepper({
  title,
  subtitle,
  previousLabel,
  nextLabel,
  hasPrevious = true,
  hasNext = true,
  onPrevious,
  onNext,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        label={previousLabel ?? t('common.previousPeriod')}
        disabled={!hasPrevious}
        onPress={onPrevious}
      />
      <Column flex={1} gap="none">
        <Text variant="heading" align="center" aria-live="polite">
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" muted align="center">
            {subtitle}
          </Text>
        )}
      </Column>
      <IconButton
        icon="chevron-right"
        label={nextLabel ?? t('common.nextPeriod')}
        disabled={!hasNext}
        onPress={onNext}
      />
    </Row>
  );
}
