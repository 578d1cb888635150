import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, Card, Sheet } from '../../../components';
import type { NamedEmployee } from '../../../domain/templates/archive';
import { CERTIFICATES } from '../../../domain/templates/readyMade/list';
import type { Template } from '../../../domain/templates/template';
import type { IconName } from '../../../theme';
import { Gallery } from '../gallery/Gallery';
import { useStartPaper } from '../useStartPaper';

const ICONS: Record<string, IconName> = {
  employment: 'badge-account-outline',
  income: 'cash-multiple',
  seniority: 'history',
  doctor: 'stethoscope',
};

/** The four certificates, and a way to every other template. */
export function PaperChoices({ employee }: { employee?: NamedEmployee }): ReactElement {
  const { t } = useTranslation();
  const startPaper = useStartPaper(employee);
  const [isPicking, setPicking] = useState(false);

  function pick(template: Template): void {
    setPicking(false);
    startPaper(template);
  }

  return (
    <>
      <Card divided>
        {CERTIFICATES.map(template => (
          <ActionRow
            key={template.id}
            icon={ICONS[template.id]}
            title={template.title}
            onPress={() => startPaper(template)}
          />
        ))}
        <ActionRow
          icon="file-document-multiple-outline"
          tone="neutral"
          title={t('templates.certificates.other')}
          subtitle={t('templates.certificates.otherHint')}
          onPress={() => setPicking(true)}
        />
      </Card>
      <Sheet
        visible={isPicking}
        title={t('templates.certificates.pickTemplate')}
        scroll={false}
        onClose={() => setPicking(false)}
      >
        <Gallery onPick={pick} />
      </Sheet>
    </>
  );
}
