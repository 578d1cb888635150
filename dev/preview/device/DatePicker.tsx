import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, Sheet } from '../../../src/components';
import type { DatePickerProps } from '../../../src/device/Device';
import type { Day } from '../../../src/domain/dates/days';
import { daySchema } from '../../../src/domain/dates/schemas';
import { Calendar } from './Calendar';

const INPUT_STYLE = {
  height: 46,
  padding: '0 10px',
  border: '1px solid gray',
  borderRadius: 12,
  background: 'none',
  font: '15px Roboto, system-ui',
};

/** A day is tapped in the calendar or, when it is far off, typed. */
export function DatePicker({ value, min, max, onPick, onDismiss }: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(value);
  const isAllowed = (day: Day): boolean =>
    daySchema.safeParse(day).success && day >= (min || day) && day <= (max || day);

  const footer = (
    <Row weights={[1, 1]}>
      <input
        type="date"
        aria-label={t('common.chooseDate')}
        value={typed}
        min={min}
        max={max}
        onChange={event => setTyped(event.target.value)}
        style={INPUT_STYLE}
      />
      <Button label={t('common.done')} disabled={!isAllowed(typed)} onPress={() => onPick(typed)} />
    </Row>
  );
  return (
    <Sheet visible title={t('common.chooseDate')} footer={footer} onClose={onDismiss}>
      <Calendar value={value} isAllowed={isAllowed} onPick={onPick} />
    </Sheet>
  );
}
