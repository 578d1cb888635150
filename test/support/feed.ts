import { recordsOf } from '../../functions/src/core/firestore';
import { postsOf } from '../../functions/src/feed/records';
import { notificationsOf } from '../../functions/src/notifications/notify';

export { commentAs, mention, postAs, reactAs } from '../../dev/posts';

/** The feed of the user's company, oldest first. */
export async function storedPosts(user) {
  return recordsOf(await postsOf(user.companyId).orderBy('createdAt').get());
}

export async function storedNotifications(user) {
  return recordsOf(await notificationsOf(user.userId).get());
}
