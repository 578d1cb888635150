import { acrossCompanies, companies, db, found } from '../core/firestore';
import { pagesOf } from '../core/pages';
import { summariseThread } from './thread';

/** Removes all that a user wrote in any feed. Events stay, since they name people by id only. */
export async function eraseFromFeeds(userId: string): Promise<void> {
  const written = [
    acrossCompanies('posts').where('kind', '==', 'message'),
    acrossCompanies('comments'),
    acrossCompanies('reactions'),
  ];
  for (const records of written) {
    for await (const page of pagesOf(records.where('authorId', '==', userId))) {
      for (const { ref } of page.docs) {
        const [, companyId, , postId] = ref.path.split('/');
        await db.recursiveDelete(ref);
        await summariseThread(found(await companies.doc(companyId).get()), postId);
      }
    }
  }
}
