import type { ReactElement } from 'react';
import { documentSource } from '../../api/documents';
import { Loaded } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { Preview } from './detail/Preview';

/** A document beside a record that was made from it. */
export function DocumentPicture({ id }: { id: string }): ReactElement {
  const live = useLiveRecord(documentSource(useCompany().id, id));
  return <Loaded live={live}>{document => <Preview document={document} height={200} />}</Loaded>;
}
