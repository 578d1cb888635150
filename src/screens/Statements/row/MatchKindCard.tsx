import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow, SelectInput } from '../../../components';
import { formatLei } from '../../../domain/money/bani';
import { choicesFor } from '../../../domain/statements/choices';
import type { Match } from '../../../domain/statements/match';
import type { BankRow } from '../../../domain/statements/statement';
import { useLanguage } from '../../../hooks/useLanguage';
import { wageMonthOptions } from '../../Books/wageMonthOptions';
import { hintOfMatch, nameOfMatch } from '../wording';

interface MatchKindCardProps {
  row: BankRow;
  match: Match | null;
  onChange(match: Match | null): void;
}

function keyOf(match: Match): string {
  return match.kind === 'event' ? match.event : match.kind;
}

export function MatchKindCard({ row, match, onChange }: MatchKindCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const choices = choicesFor(row);
  return (
    <Card>
      <SelectInput
        label={t('statements.row.kind')}
        placeholder={t('common.choose')}
        hint={match ? hintOfMatch(t, match) : t('statements.row.noProposal')}
        options={choices.map(choice => ({ value: keyOf(choice), label: nameOfMatch(t, choice) }))}
        value={match && keyOf(match)}
        onChange={key => onChange(choices.find(choice => keyOf(choice) === key) ?? null)}
      />
      {match?.kind === 'event' && match.wageMonth !== null && (
        <SelectInput
          label={t('books.event.wageMonth')}
          options={wageMonthOptions(row.date, language)}
          value={match.wageMonth}
          onChange={wageMonth => onChange({ ...match, wageMonth })}
        />
      )}
      {match?.kind === 'recorded' &&
        match.parts.map(({ id, label, amount }) => (
          <DetailRow key={id} label={label || t('books.event.title')} value={formatLei(amount)} />
        ))}
    </Card>
  );
}
