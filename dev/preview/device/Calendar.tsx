import { getISODay } from 'date-fns/getISODay';
import { type ReactElement, useState } from 'react';
import { Button, Stepper, Text } from '../../../src/components';
import { addDays, type Day, toLocalDate } from '../../../src/domain/dates/days';
import { formatDayAs, formatMonth } from '../../../src/domain/dates/format';
import { addMonths, daysOf, monthOf } from '../../../src/domain/dates/months';
import { useLanguage } from '../../../src/hooks/useLanguage';

const GRID_STYLE = { display: 'grid', gridTemplate: '24px repeat(6, 48px) / repeat(7, 1fr)' };

interface CalendarProps {
  value: Day;
  isAllowed(day: Day): boolean;
  onPick(day: Day): void;
}

export function Calendar({ value, isAllowed, onPick }: CalendarProps): ReactElement {
  const language = useLanguage();
  const [month, setMonth] = useState(monthOf(value));
  const days = daysOf(month);
  const blanks = getISODay(toLocalDate(days[0])) - 1;
  const firstWeek = Array.from({ length: 7 }, (_, index) => addDays(days[0], index - blanks));
  return (
    <>
      <Stepper
        title={formatMonth(month, language)}
        onPrevious={() => setMonth(addMonths(month, -1))}
        onNext={() => setMonth(addMonths(month, 1))}
      />
      <div style={GRID_STYLE}>
        {firstWeek.map(day => (
          <Text key={day} variant="caption" muted align="center">
            {formatDayAs(day, 'EEEEEE', language)}
          </Text>
        ))}
        {firstWeek.slice(0, blanks).map(day => (
          <span key={day} />
        ))}
        {days.map(day => (
          <Button
            key={day}
            label={formatDayAs(day, 'd', language)}
            variant={day === value ? 'primary' : 'text'}
            tone={day === value ? 'primary' : 'neutral'}
            disabled={!isAllowed(day)}
            onPress={() => onPick(day)}
          />
        ))}
      </div>
    </>
  );
}
