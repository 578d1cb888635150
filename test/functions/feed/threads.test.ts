import { eraseFromFeeds } from '../../../functions/src/feed/erase';
import { commentsOf, postsOf } from '../../../functions/src/feed/records';
import {
  commentAs,
  mention,
  postAs,
  reactAs,
  storedNotifications,
  storedPosts,
} from '../../support/feed';
import { anAccountantAndClient, anEntrepreneur } from '../../support/people';

async function anAnsweredPost() {
  const { accountant, client } = await anAccountantAndClient();
  const postId = await postAs(client, 'O întrebare');
  await commentAs(accountant, postId, 'Un răspuns');
  await reactAs(accountant, postId, 'done');
  return { accountant, client, postId };
}

test('a post carries its thread’s counts, however often they are brought up to date', async () => {
  const { accountant, client, postId } = await anAnsweredPost();
  await client.call('feed', 'follow', { postId, commentId: null });
  expect(await storedPosts(client)).toMatchObject([
    { commentCount: 1, reactions: { [accountant.userId]: 'done' }, lastBy: accountant.userId },
  ]);
});

test('a deleted post takes its comments with it', async () => {
  const { client, postId } = await anAnsweredPost();
  await postsOf(client.companyId).doc(postId).delete();
  await client.call('feed', 'follow', { postId, commentId: null });
  expect((await commentsOf(client.companyId, postId).get()).size).toBe(0);
});

test('erasing a user leaves the others’ posts as if they had never answered', async () => {
  const { accountant, client, postId } = await anAnsweredPost();
  await postAs(accountant, 'Cu stimă, Dan Ilie');
  await eraseFromFeeds(accountant.userId);
  expect(await storedPosts(client)).toEqual([
    expect.objectContaining({ id: postId, commentCount: 0, reactions: {}, lastBy: client.userId }),
  ]);
});

test('a mention tells a colleague once, and neither its author nor an outsider', async () => {
  const [{ accountant, client }, outsider] = await Promise.all([
    anAccountantAndClient(),
    anEntrepreneur(),
  ]);
  const postId = await postAs(
    client,
    [accountant, accountant, client, outsider].map(mention).join(),
  );
  await client.call('feed', 'follow', { postId, commentId: null });
  expect(await Promise.all([accountant, client, outsider].map(storedNotifications))).toMatchObject([
    [{ kind: 'mention', subject: { type: 'post', id: postId }, read: false }],
    [],
    [],
  ]);
});
