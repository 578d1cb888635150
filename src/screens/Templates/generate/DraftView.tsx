import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, Loaded, Notice, Toolbar } from '../../../components';
import { INCOME_PERIODS } from '../../../domain/templates/incomeFacts';
import { isIn } from '../../../domain/templates/placeholders';
import type { Template } from '../../../domain/templates/template';
import { usePlaceholderLabel } from '../usePlaceholderLabel';
import { A4Preview } from './A4Preview';
import type { Draft } from './useDraft';

function DraftNotice({ draft: { missing } }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  if (missing.length === 0) {
    return <Notice tone="positive" message={t('templates.generate.complete')} />;
  }
  const message = missing.some(key => isIn('income', key))
    ? t('templates.generate.noPayroll')
    : t('templates.generate.missing', { count: missing.length });
  return <Notice tone="warning" message={message} />;
}

interface DraftViewProps {
  template: Template;
  draft: Draft;
}

export function DraftView({ template, draft }: DraftViewProps): ReactElement {
  const { t } = useTranslation();
  const filling = { template, values: draft.values, labelOf: usePlaceholderLabel() };
  return (
    <>
      <Toolbar>
        {draft.incomePeriod && (
          <Chips
            options={INCOME_PERIODS.map(value => ({
              value,
              label: t(`templates.generate.incomePeriods.${value}`),
            }))}
            value={draft.incomePeriod}
            onChange={draft.setIncomePeriod}
          />
        )}
        <Loaded live={draft.facts}>{() => <DraftNotice draft={draft} />}</Loaded>
      </Toolbar>
      {draft.facts.value && <A4Preview filling={filling} />}
    </>
  );
}
