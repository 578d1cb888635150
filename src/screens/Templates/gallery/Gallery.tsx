import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type Action,
  type EmptyStateProps,
  PagedList,
  Row,
  SearchBox,
  Segments,
  Toolbar,
} from '../../../components';
import { type Shelf, SHELVES, type Template } from '../../../domain/templates/template';
import { TemplateCard } from './TemplateCard';
import { useShelf } from './useShelf';

interface GalleryProps {
  /** Offered on an empty shelf. */
  create?: Action;
  besideSearch?: ReactNode;
  onPick(template: Template): void;
}

export function Gallery({ create, besideSearch, onPick }: GalleryProps): ReactElement {
  const { t } = useTranslation();
  const [shelf, setShelf] = useState<Shelf>('readyMade');
  const [search, setSearch] = useState('');
  const empty: EmptyStateProps =
    search || shelf === 'readyMade'
      ? { icon: 'magnify', message: t('common.noResults') }
      : {
          icon: 'file-document-edit-outline',
          title: t(`templates.empty.${shelf}.title`),
          message: t(`templates.empty.${shelf}.hint`),
          action: create,
        };

  return (
    <>
      <Toolbar>
        <Segments
          options={SHELVES.map(value => ({ value, label: t(`templates.shelves.${value}`) }))}
          value={shelf}
          onChange={setShelf}
        />
        <Row weights={[1, 0]} align="center">
          <SearchBox value={search} onChange={setSearch} placeholder={t('templates.search')} />
          {besideSearch}
        </Row>
      </Toolbar>
      <PagedList
        key={shelf}
        list={useShelf(shelf, search)}
        renderItem={template => (
          <TemplateCard template={template} onPress={() => onPick(template)} />
        )}
        empty={empty}
      />
    </>
  );
}
