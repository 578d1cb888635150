import type { TFunction } from 'i18next';
import { isEventKind } from '../domain/books/event';
import type { PostingKind } from '../domain/ledger/posting';

export function describePosting(t: TFunction, kind: PostingKind): string {
  return isEventKind(kind) ? t(`books.events.kinds.${kind}.name`) : t(`reports.sources.${kind}`);
}
