import { mentionedIn } from '../../../src/domain/feed/mentions';
import { profilesOf } from '../companies/people';
import type { Handler } from '../core/context';
import { notify } from '../notifications/notify';
import { summariseThread, writingAt } from './thread';

// A call from the outbox rather than a trigger, which would also run for every event in the feed.
// It trusts only what is stored, so anyone in the company may call it, any number of times.
export const follow: Handler<'feed', 'follow'> = async (place, { company, now }) => {
  await summariseThread(company, place.postId);

  const writing = await writingAt(company.id, place);
  const mentioned = writing ? mentionedIn(writing.text).filter(id => id !== writing.authorId) : [];
  if (mentioned.length > 0) {
    const people = (await profilesOf(company)).filter(({ id }) => mentioned.includes(id));
    await notify(people, {
      kind: 'mention',
      companyId: company.id,
      subject: { type: 'post', id: place.postId },
      partId: place.commentId,
      createdAt: now,
    });
  }
};
