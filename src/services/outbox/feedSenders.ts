import { call } from '../../api/call';
import { writeFeedChange } from '../../api/feedChanges';
import type { FeedChange } from '../../domain/feed/changes';
import type { Sender } from './Sender';

const feedChange: Sender<FeedChange> = async (change, { firebase, companyId, userId }) => {
  const { postId, commentId } = change;
  await writeFeedChange(firebase, companyId, userId, change);
  await call(firebase, 'feed', 'follow', { companyId, postId, commentId });
};

export const feedSenders = { feedChange };
