import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../display/Button';
import { Row } from '../layout/Row';
import { Sheet } from '../layout/Sheet';

interface FilterFrameProps {
  onClear(): void;
  onApply(): void;
  onClose(): void;
  children: ReactNode;
}

/** The sheet around a list's filters. */
export function FilterFrame({ onClear, onApply, ...sheet }: FilterFrameProps): ReactElement {
  const { t } = useTranslation();
  const buttons = (
    <Row weights={[1, 1]}>
      <Button variant="tonal" label={t('common.clearFilters')} onPress={onClear} />
      <Button label={t('common.apply')} onPress={onApply} />
    </Row>
  );
  return <Sheet {...sheet} visible title={t('common.filters')} footer={buttons} />;
}
