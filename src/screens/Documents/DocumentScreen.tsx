import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { documentSource } from '../../api/documents';
import { Loaded, Screen } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { type CompanyDocument, type Filing, filingOf } from '../../domain/documents/document';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import type { ScreenProps } from '../../navigation/types';
import { Details } from './detail/Details';
import { DocumentMenu } from './detail/DocumentMenu';
import { NextStep } from './detail/NextStep';
import { Preview } from './detail/Preview';
import { ReadFigures } from './detail/ReadFigures';
import { StatusNotice } from './detail/StatusNotice';
import { SuggestionCard } from './detail/SuggestionCard';
import { kindOf } from './wording';

export function DocumentScreen({ route }: ScreenProps<'Document'>): ReactElement {
  const { t } = useTranslation();
  const live = useLiveRecord(documentSource(useCompany().id, route.params.id));
  return (
    <Loaded live={live} screenTitle={t('documents.one')}>
      {document => <OpenDocument document={document} />}
    </Loaded>
  );
}

function OpenDocument({ document }: { document: CompanyDocument }): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Filing | null>(null);
  const isAsking = !document.confirmed && !document.archived && document.status !== 'processing';
  const proposal = isAsking ? (chosen ?? filingOf(document)) : null;
  const figures = document.suggestion?.purchase;

  return (
    <Screen
      title={document.name}
      subtitle={kindOf(t, document) ?? undefined}
      actions={<DocumentMenu document={document} />}
      footer={<NextStep document={document} proposal={proposal} />}
    >
      <StatusNotice document={document} />
      <Preview document={document} height={proposal ? 200 : 260} />
      {proposal && <SuggestionCard document={document} filing={proposal} onChange={setChosen} />}
      {figures && <ReadFigures figures={figures} />}
      <Details document={document} />
    </Screen>
  );
}
