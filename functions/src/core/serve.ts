import { z } from 'zod';
import { type Access, type CallGroup, companyQuery } from '../../../src/domain/calls/definition';
import { calls } from '../../../src/domain/calls/list';
import type { Area } from '../../../src/domain/calls/types';
import { dayInBucharest } from '../../../src/domain/dates/bucharest';
import type { Instant } from '../../../src/domain/dates/days';
import { AppError } from '../../../src/domain/errors/AppError';
import { parseOrRefuse } from '../../../src/domain/errors/validation';
import { loadHandlers } from '../handlers';
import { openCompany, type OpenedCompany } from './access';
import type { Caller } from './context';

type AnyHandlers = Record<string, (input: unknown, context: object) => Promise<unknown>>;

/** The way in for every call: checks who is calling, parses the input and runs its handler. */
export async function serve(
  area: Area,
  request: unknown,
  caller: Caller,
  now: Instant,
): Promise<unknown> {
  const group: CallGroup = calls[area];
  const envelope = z.object({ action: z.enum(Object.keys(group)), input: z.unknown() });
  const { action, input: sent } = parseOrRefuse(envelope, request);
  const { access, input: schema } = group[action];
  const opened = access === 'user' ? {} : await admit(caller, sent, access);
  const input = parseOrRefuse(schema, sent);

  const { handlers } = await loadHandlers[area]();
  const context = {
    ...caller,
    ...opened,
    now,
    today: dayInBucharest(now),
    action: `${area}.${action}`,
  };
  return (handlers as unknown as AnyHandlers)[action](input, context);
}

async function admit({ userId }: Caller, sent: unknown, access: Access): Promise<OpenedCompany> {
  const opened = await openCompany(userId, parseOrRefuse(companyQuery, sent).companyId);
  if (access === 'accountant' && !opened.isAccountant) {
    throw new AppError('common.accountantOnly');
  }
  return opened;
}
