import type { Query } from 'firebase-admin/firestore';
import type { Profile } from '../../../src/domain/account/profile';
import { worksInItsFirm } from '../../../src/domain/companies/access';
import { companiesWithMember } from '../core/belonging';
import type { Handler } from '../core/context';
import { acrossCompanies, companyIdOf, found, recordsOf, users } from '../core/firestore';
import { companiesOpenTo, namesIn } from './reach';
import { postsOf, type StoredPost } from './records';

const MAX_POSTS = 40;

/** One query for all the clients of the user's firm, and one for each company of their own. */
async function feedsOf(profile: Profile): Promise<Query<StoredPost>[]> {
  const own = recordsOf(await companiesWithMember(profile.id).get())
    .filter(company => !worksInItsFirm(profile, company))
    .map(({ id }) => postsOf(id));
  return profile.firmId
    ? [acrossCompanies<StoredPost>('posts').where('firmId', '==', profile.firmId), ...own]
    : own;
}

export const activity: Handler<'feed', 'activity'> = async (_, { userId }) => {
  const profile = found(await users.doc(userId).get());
  const pages = await Promise.all(
    (await feedsOf(profile)).map(feed => feed.orderBy('createdAt', 'desc').limit(MAX_POSTS).get()),
  );
  const newest = pages
    .flatMap(page => page.docs)
    .map(document => ({ ...document.data(), companyId: companyIdOf(document.ref) }))
    .sort((a, b) => b.createdAt.toMillis() - a.createdAt.toMillis())
    .slice(0, MAX_POSTS);
  const open = await companiesOpenTo(
    profile,
    newest.map(post => post.companyId),
  );

  const rows = await Promise.all(
    newest.map(async post => {
      const company = open.get(post.companyId);
      return (
        company && {
          id: post.id,
          companyId: company.id,
          companyName: company.name,
          authorId: post.authorId,
          createdAt: post.createdAt.toMillis(),
          names: await namesIn(company, post),
          ...(post.kind === 'event' ? { event: post.event } : { text: post.text }),
        }
      );
    }),
  );
  return rows.filter(row => row !== undefined);
};
