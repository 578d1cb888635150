import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments, SelectInput } from '../../../components';
import {
  type CompanyDocument,
  type Filing,
  filingOf,
  suggestedFiling,
} from '../../../domain/documents/document';
import { categoryOptions, typeOptions } from '../wording';

export interface FilingFieldsProps {
  document: CompanyDocument;
  filing: Filing;
  onChange(filing: Filing): void;
}

export function FilingFields({ document, filing, onChange }: FilingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const suggested = document.suggestion ?? filingOf(document);
  return (
    <>
      <Segments
        label={t('documents.category')}
        options={categoryOptions(t)}
        value={filing.category}
        onChange={category => onChange(suggestedFiling(category, suggested))}
      />
      <SelectInput
        label={t('documents.type')}
        options={typeOptions(t, filing.category)}
        value={filing.type}
        onChange={type => onChange({ ...filing, type })}
      />
    </>
  );
}
