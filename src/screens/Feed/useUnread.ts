import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { companyPath } from '../../api/companies';
import { feedMarkSource, markFeedRead, watchUnread } from '../../api/feed';
import { useCompany } from '../../context/CompanyContext';
import { useProfile } from '../../context/ProfileContext';
import { useFirebase } from '../../context/ServicesContext';
import type { Instant } from '../../domain/dates/days';
import { type Post, readThroughOf } from '../../domain/feed/post';
import { useIsInFront } from '../../hooks/useIsInFront';
import { type Subscription, useLive } from '../../hooks/useLive';
import { useLiveRecord } from '../../hooks/useLiveRecord';

const MAX_BADGE = 9;

/** Null until it is known. */
function useReadThrough(): Instant | null {
  const profile = useProfile();
  const mark = useLiveRecord(feedMarkSource(profile.id, useCompany().id));
  return mark.status === 'ready' ? readThroughOf(mark.value, profile) : null;
}

/** The posts that others wrote or commented on after that moment, the latest first. */
function useUnreadAfter(readThrough: Instant | null): Post[] {
  const firebase = useFirebase();
  const userId = useProfile().id;
  const companyId = useCompany().id;
  const subscription = useMemo<Subscription<Post[]> | null>(
    () =>
      readThrough === null
        ? null
        : {
            key: `${companyPath(companyId, 'posts')}?after=${readThrough}`,
            saved: false,
            watch: watcher => watchUnread(firebase, { userId, companyId, readThrough }, watcher),
          },
    [firebase, userId, companyId, readThrough],
  );
  return useLive(subscription).value ?? [];
}

export function useUnreadBadge(): number | string {
  const count = useUnreadAfter(useReadThrough()).length;
  return count > MAX_BADGE ? `${MAX_BADGE}+` : count;
}

/** Marks the feed read while it is in view. Returns what is new, until the user changes tab. */
export function useNewsOfThisVisit(): Post[] {
  const firebase = useFirebase();
  const userId = useProfile().id;
  const companyId = useCompany().id;
  const isVisiting = useNavigationState(({ routes, index }) => routes[index].name === 'Feed');
  const isFocused = useIsFocused();
  const isInFront = useIsInFront();

  const readThrough = useReadThrough();
  const [readOnArrival, setReadOnArrival] = useState<Instant | null>(null);
  useEffect(
    () => setReadOnArrival(before => (isVisiting ? (before ?? readThrough) : null)),
    [isVisiting, readThrough],
  );

  const news = useUnreadAfter(readOnArrival);
  const latest = news[0]?.lastAt;
  useEffect(() => {
    if (isFocused && isInFront && latest) {
      markFeedRead(firebase, { userId, companyId, readThrough: latest });
    }
  }, [isFocused, isInFront, latest, firebase, userId, companyId]);
  return news;
}
