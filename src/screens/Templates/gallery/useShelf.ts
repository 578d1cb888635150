import { communityTemplatesSource, ownTemplatesSource } from '../../../api/templates';
import { useProfile } from '../../../context/ProfileContext';
import { READY_MADE } from '../../../domain/templates/readyMade/list';
import type { Shelf, Template } from '../../../domain/templates/template';
import { matchesSearch } from '../../../domain/text/searchKeys';
import type { LiveList } from '../../../hooks/liveState';
import { useDebounced } from '../../../hooks/useDebounced';
import { useLiveList } from '../../../hooks/useLiveList';
import { useOnline } from '../../../hooks/useOnline';

/** A shelf's templates whose titles match. Offline, it searches the saved copy. */
export function useShelf(shelf: Shelf, search: string): LiveList<Template> {
  const userId = useProfile().id;
  const settled = useDebounced(search);
  const asked = useOnline() ? settled : '';
  const sources = {
    readyMade: null,
    community: communityTemplatesSource(asked),
    mine: ownTemplatesSource(userId, asked),
  };
  const list = useLiveList(sources[shelf]);
  const templates = shelf === 'readyMade' ? READY_MADE : list.items;
  return { ...list, items: templates.filter(({ title }) => matchesSearch(search, title)) };
}
