import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Card, DetailRow, Section, Text } from '../../../components';
import { leaversOf, type PayrollRun, totalsOf } from '../../../domain/payroll/run';

const COMPARED = ['cost', 'net'] as const;
const MOVES = ['joined', 'left', 'changed'] as const;

export function RunChanges({ run }: { run: PayrollRun }): ReactElement | null {
  const { t } = useTranslation();
  if (!run.previous) {
    return null;
  }
  const now = totalsOf(run);
  const before = run.previous.totals;
  const people = { ...run.tally, left: leaversOf(run) };
  const figures = COMPARED.filter(figure => now[figure] !== before[figure]);
  const moves = MOVES.filter(move => people[move] > 0);
  return (
    <Section title={t('payroll.run.sinceLastMonth')}>
      <Card gap="sm">
        {figures.map(figure => (
          <DetailRow
            key={figure}
            label={t(`payroll.figures.${figure}`)}
            value={<Amount signed size="small" value={now[figure] - before[figure]} />}
          />
        ))}
        {moves.map(move => (
          <DetailRow key={move} label={t(`payroll.run.${move}`)} value={people[move]} />
        ))}
        {figures.length + moves.length === 0 && <Text muted>{t('payroll.run.unchanged')}</Text>}
      </Card>
    </Section>
  );
}
