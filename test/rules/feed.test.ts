import { deleteDoc, doc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { as, given, INSIDERS, isAllowed, whoMay } from '../support/rules';

const POSTS = 'companies/ours/posts';
const MESSAGE = `${POSTS}/message`;
const COMMENT = `${MESSAGE}/comments/first`;
const REACTION = `${MESSAGE}/reactions/member`;
const NEW_MESSAGE = `${POSTS}/new`;
const NEW_COMMENT = `${MESSAGE}/comments/new`;

const comment = { authorId: 'member', text: 'Bună', createdAt: serverTimestamp(), editedAt: null };
const message = {
  ...comment,
  kind: 'message',
  attachmentId: null,
  commentCount: 0,
  reactions: {},
  lastAt: serverTimestamp(),
  lastBy: 'member',
  firmId: null,
};
const reaction = { authorId: 'member', kind: 'like' };
const edit = { text: 'Bună ziua', editedAt: serverTimestamp() };

beforeEach(() =>
  given({
    [MESSAGE]: message,
    [COMMENT]: comment,
    [`${POSTS}/event`]: { kind: 'event', authorId: 'member' },
    'users/member/notifications/first': { kind: 'mention', companyId: 'ours', read: false },
  }),
);

test.each([MESSAGE, COMMENT, REACTION])('only the company’s people read %s', async path => {
  expect(await whoMay(db => getDoc(doc(db, path)))).toEqual(INSIDERS);
});

test.each([
  ['post a message', db => setDoc(doc(db, NEW_MESSAGE), message)],
  [
    'post a file alone',
    db => setDoc(doc(db, NEW_MESSAGE), { ...message, text: '', attachmentId: 'file' }),
  ],
  ['comment', db => setDoc(doc(db, NEW_COMMENT), comment)],
  ['react', db => setDoc(doc(db, REACTION), reaction)],
  ['edit the message', db => updateDoc(doc(db, MESSAGE), edit)],
  ['edit the comment', db => updateDoc(doc(db, COMMENT), edit)],
  ['delete the message', db => deleteDoc(doc(db, MESSAGE))],
  ['delete the comment', db => deleteDoc(doc(db, COMMENT))],
  ['take the reaction back', db => deleteDoc(doc(db, REACTION))],
  ['mark the feed read', db => setDoc(doc(db, 'users/member/feedMarks/ours'), { readThrough: 1 })],
  ['read the mark', db => getDoc(doc(db, 'users/member/feedMarks/ours'))],
  ['read a notification', db => getDoc(doc(db, 'users/member/notifications/first'))],
  ['mark it read', db => updateDoc(doc(db, 'users/member/notifications/first'), { read: true })],
])('only its owner may %s', async (_, request) => {
  expect(await whoMay(request)).toEqual(['member']);
});

test.each([
  ['an event', NEW_MESSAGE, { ...message, kind: 'event' }],
  ['an empty message', NEW_MESSAGE, { ...message, text: '' }],
  ['a message of 2001 characters', NEW_MESSAGE, { ...message, text: 'a'.repeat(2001) }],
  ['a backdated message', NEW_MESSAGE, { ...message, createdAt: new Date(0) }],
  [
    'a message that comes with reactions',
    NEW_MESSAGE,
    { ...message, reactions: { owner: 'like' } },
  ],
  ['a message in another firm’s activity', NEW_MESSAGE, { ...message, firmId: 'rivalFirm' }],
  ['a message with an unknown field', NEW_MESSAGE, { ...message, pinned: true }],
  ['an attachment that is a path', NEW_MESSAGE, { ...message, attachmentId: '../theirs' }],
  ['a message in another company', 'companies/theirs/posts/new', message],
  ['a comment of 1001 characters', NEW_COMMENT, { ...comment, text: 'a'.repeat(1001) }],
  ['a comment on no post', `${POSTS}/gone/comments/new`, comment],
  ['an unknown reaction', REACTION, { ...reaction, kind: 'angry' }],
])('a phone cannot write %s', async (_, path, record) => {
  expect(await isAllowed(setDoc(doc(as('member'), path), record))).toBe(false);
});

test.each([
  ['edit without a trace', db => updateDoc(doc(db, MESSAGE), { text: 'Altceva' })],
  ['change a post’s counts', db => updateDoc(doc(db, MESSAGE), { ...edit, commentCount: 9 })],
  ['edit an event', db => updateDoc(doc(db, POSTS, 'event'), edit)],
  ['delete an event', db => deleteDoc(doc(db, POSTS, 'event'))],
  [
    'write a notification',
    db => setDoc(doc(db, 'users/member/notifications/new'), { read: false }),
  ],
  [
    'point a notification elsewhere',
    db => updateDoc(doc(db, 'users/member/notifications/first'), { companyId: 'theirs' }),
  ],
])('nobody may %s', async (_, request) => {
  expect(await whoMay(request)).toEqual([]);
});

test('a removed member can no longer edit what they wrote', async () => {
  await given({ 'companies/ours': { firmId: 'firm', memberUserIds: ['owner'] } });
  expect(await whoMay(db => updateDoc(doc(db, MESSAGE), edit))).toEqual([]);
});
