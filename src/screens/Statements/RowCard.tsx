import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, Text } from '../../components';
import { formatShortDay } from '../../domain/dates/format';
import type { BankRow, RowState } from '../../domain/statements/statement';
import { dotted } from '../../domain/text/dotted';
import { useLanguage } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useToday';
import type { Tone } from '../../theme';
import { describeMatch, formatMoney } from './wording';

const TONES: Record<RowState, Tone> = {
  sure: 'primary',
  unsure: 'warning',
  locked: 'neutral',
  foreign: 'neutral',
  done: 'positive',
};

export function RowCard({ row, onPress }: { row: BankRow; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { state, match, amount, mayRepeat } = row;
  const isForeign = state === 'foreign';
  return (
    <ListCard
      title={row.partyName || row.text || t('statements.row.title')}
      subtitle={dotted(
        formatShortDay(row.date, useToday(), language),
        isForeign && formatMoney(row),
        mayRepeat && state === 'unsure' && t('statements.row.possibleRepeat'),
      )}
      amount={isForeign ? undefined : amount}
      amountTone={amount > 0 ? 'positive' : undefined}
      badge={{ tone: TONES[state], label: t(`statements.states.${state}`) }}
      onPress={onPress}
    >
      {match && (
        <Text
          variant="caption"
          tone={state === 'done' ? undefined : 'primary'}
          muted={state === 'done'}
          numberOfLines={2}
        >
          {describeMatch(t, match, language)}
        </Text>
      )}
    </ListCard>
  );
}
