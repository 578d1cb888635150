import { db } from '../../functions/src/core/firestore';
import { feedMarksOf } from '../../functions/src/feed/records';
import {
  everyoneIn,
  notificationsOf,
  notifyOfReceipt,
} from '../../functions/src/notifications/notify';
import { sendReminders } from '../../functions/src/notifications/reminders';
import { receiptsOf } from '../../functions/src/receipts/records';
import type { Day, Instant } from '../../src/domain/dates/days';
import { addWorkingDays } from '../../src/domain/dates/workingDays';
import { commentAs, mention, postAs, reactAs } from '../posts';
import { type Client, type Demo, TRADES } from './cast';
import { type Conversation, CONVERSATIONS } from './conversations';

const BETWEEN_TURNS = 17 * 60_000;

function instantOf(today: Day, workingDaysAgo: number, time: string): Instant {
  return Date.parse(`${addWorkingDays(today, -workingDaysAgo)}T${time}+02:00`);
}

async function talk(client: Client, conversation: Conversation, today: Day): Promise<void> {
  const { workingDaysAgo, time, startedBy, turns, reaction } = conversation;
  const start = instantOf(today, workingDaysAgo, time);
  const pair =
    startedBy === 'owner' ? [client.owner, client.accountant] : [client.accountant, client.owner];
  const [message, ...comments] = turns.map((text, turn) => ({
    author: pair[turn % 2].at(start + turn * BETWEEN_TURNS),
    text: text.replace('@other', mention(pair[1 - (turn % 2)])),
  }));
  const postId = await postAs(message.author, message.text);
  for (const { author, text } of comments) {
    await commentAs(author, postId, text);
  }
  if (reaction) {
    await reactAs(pair[1], postId, reaction);
  }
}

async function tellOfLastReceipt(companyId: string): Promise<void> {
  const { docs } = await receiptsOf(companyId).orderBy('bookedAt', 'desc').limit(1).get();
  const receipt = docs[0]?.data();
  if (receipt?.kind === 'payment' && receipt.bookedAt !== null) {
    await notifyOfReceipt(companyId, receipt, receipt.bookedAt);
  }
}

/** Everyone has read what came up to that moment. */
async function catchUp(companyId: string, readThrough: Instant): Promise<void> {
  const batch = db.batch();
  for (const { id } of await everyoneIn(companyId)) {
    const old = await notificationsOf(id).where('createdAt', '<=', readThrough).get();
    old.docs.forEach(({ ref }) => batch.update(ref, { read: true }));
    batch.set(feedMarksOf(id).doc(companyId), { readThrough });
  }
  await batch.commit();
}

export async function addFeed(demo: Demo): Promise<void> {
  for (const workingDaysAgo of [25, 15, 8, 4, 2]) {
    await sendReminders(instantOf(demo.today, workingDaysAgo, '08:00'));
  }
  for (const trade of TRADES) {
    const { companyId } = demo[trade].owner;
    await Promise.all(CONVERSATIONS[trade].map(each => talk(demo[trade], each, demo.today)));
    await tellOfLastReceipt(companyId);
    await catchUp(companyId, instantOf(demo.today, 1, '00:00'));
  }
  await sendReminders(Date.now());
}
