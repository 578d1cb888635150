import { commentsAfter, postsAfter } from '../../../src/domain/feed/changes';

const post = { id: 'p', kind: 'message', text: 'Bună', reactions: { dan: 'like', ana: 'like' } };
const comment = { id: 'c', text: 'Salut' };
const change = details => ({
  postId: 'p',
  commentId: null,
  userId: 'ana',
  queuedAt: 5,
  ...details,
});

test.each([
  [
    'a new post comes first',
    { type: 'post', postId: 'new' },
    [{ id: 'new', isPending: true }, post],
  ],
  ['a post that has arrived shows once', { type: 'post' }, [{ id: 'p', isPending: true }]],
  ['an edit shows its text', { type: 'edit', text: 'Pa' }, [{ text: 'Pa', isPending: true }]],
  ['a removed post is hidden', { type: 'remove' }, []],
  ['removing a comment leaves its post', { type: 'remove', commentId: 'c' }, [post]],
])('while it waits, %s', (_, details, shown) => {
  expect(postsAfter([post], [change(details)])).toMatchObject(shown);
});

test.each([
  ['done', { dan: 'like', ana: 'done' }],
  [null, { dan: 'like' }],
])('a waiting reaction of %s replaces only the user’s own', (kind, reactions) => {
  expect(postsAfter([post], [change({ type: 'react', kind })])[0].reactions).toEqual(reactions);
});

test('a comment written and edited offline comes last, with its edit', () => {
  const changes = [
    change({ type: 'comment', commentId: 'new', text: 'Da' }),
    change({ type: 'edit', commentId: 'new', text: 'Nu' }),
  ];
  expect(commentsAfter([comment], changes).map(({ text }) => text)).toEqual(['Salut', 'Nu']);
});
