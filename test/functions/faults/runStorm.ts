import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { LOOPBACK } from '../../../dev/ports';
import { readings } from '../../../functions/src/documents/readings';
import { receiptsOf } from '../../../functions/src/receipts/records';
import { mediaEndpoint } from '../../../src/api/firebase';
import { reconnect } from '../../../src/api/watch';
import { dayInBucharest } from '../../../src/domain/dates/bucharest';
import { isPassing } from '../../../src/domain/errors/AppError';
import { aClientOf } from '../../support/clients';
import { ROUNDS, SEED } from '../../support/damage';
import { aMediaStore } from '../../support/media';
import { aCuttableNetwork } from '../../support/network';
import { MOVES } from './stormMoves';

/** So often does each move come up in a round. */
const TURNS_A_MOVE = 5;
const TURNS_A_ROUND = TURNS_A_MOVE * Object.keys(MOVES).length;

const OUTAGE_MS = 300;
const RETRY_MS = 300;

/** A phone with only what the moves use. Its files carry their bytes. */
async function aPhoneOf(user, projectId, ports) {
  const network = await aCuttableNetwork(ports);
  const firebase = await aClientOf(user, network.ports, projectId);
  const addFile = (name, mime, bytes) => ({ name, mime, bytes });
  const device = {
    addFile,
    media: aMediaStore(mediaEndpoint(firebase), { addFile, bytesOf: file => file.bytes }),
    files: { discard: async () => {} },
    printToPdf: async ({ html }) => ({ bytes: Buffer.from(`%PDF-1.4\n${html}`) }),
  };
  return { firebase, device, network, userId: user.userId, companyId: user.companyId };
}

/** Half of the turns lose the connection, just as that piece of the servers' replies arrives. */
function planTurns() {
  const moves = Object.keys(MOVES).flatMap(move => Array(TURNS_A_MOVE * ROUNDS).fill(move));
  const draw = (values, numRuns) => fc.sample(fc.noBias(values), { seed: SEED, numRuns });
  const [order] = draw(fc.shuffledSubarray(moves, { minLength: moves.length }), 1);
  const losses = draw(fc.constantFrom(null, null, null, null, 1, 1, 2, 4), moves.length);
  return order.map((move, n) => ({ id: `${move}-${n}`, move, lostPiece: losses[n] }));
}

/** Retries as a user or the outbox would, until the server has said yes or no. */
async function play(phone, turn, counts) {
  const { network, firebase } = phone;
  let pieces = 0;
  let outage;

  function loseOnce() {
    if (++pieces === turn.lostPiece) {
      counts.drops++;
      network.cut();
      outage = sleep(OUTAGE_MS)
        .then(network.restore)
        .then(() => reconnect(firebase));
    }
  }

  async function attempt() {
    const outcome = await MOVES[turn.move](phone, turn).then(
      result => ({ result }),
      refusal => ({ refusal }),
    );
    await outage;
    if (!outcome.refusal || !isPassing(outcome.refusal)) {
      return outcome;
    }
    counts.retries++;
    return sleep(RETRY_MS).then(attempt);
  }

  network.replies.on('arriving', loseOnce);
  return attempt().finally(() => network.replies.off('arriving', loseOnce));
}

/** Delivers each event twice at once and a third time later. Returns how to wait for the last. */
function repeatTriggers(companyId, { functions: port }, counts) {
  const deliveries = [];

  async function deliver(name, event) {
    const response = await fetch(`http://${LOOPBACK}:${port}/triggers/${name}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(event),
    }).catch(() => null);
    counts.triggers++;
    return response?.ok || sleep(RETRY_MS).then(() => deliver(name, event));
  }

  function follow(name, records, paramsOf) {
    return records.onSnapshot(snapshot => {
      for (const { doc } of snapshot.docChanges().filter(({ type }) => type === 'added')) {
        const once = () => deliver(name, { params: paramsOf(doc.id), fields: doc.data() });
        deliveries.push(Promise.all([once(), once()]).then(once));
      }
    });
  }

  const unbooked = receiptsOf(companyId).where('bookedAt', '==', null);
  const stops = [
    follow('bookReceipt', unbooked, receiptId => ({ companyId, receiptId })),
    follow('readUploadedDocument', readings, id => ({ id })),
  ];
  return async () => {
    while (!(await unbooked.get()).empty || !(await readings.get()).empty) {
      await sleep(RETRY_MS);
    }
    stops.forEach(stop => stop());
    await Promise.all(deliveries);
  };
}

/**
 * The users' phones take turns from one list, all at once and all on the `latest` records. Gives
 * the turns, each with its refusal if it met one, and how often each kind of fault struck.
 */
export async function runStorm({ users, projectId, functions, latest }) {
  const counts = { drops: 0, retries: 0, triggers: 0, restarts: 0 };
  const phones = await Promise.all(users.map(user => aPhoneOf(user, projectId, functions.ports)));
  const finishTriggers = repeatTriggers(users[0].companyId, functions.ports, counts);
  const waiting = planTurns();
  const turns = [];

  async function work(phone) {
    while (waiting.length > 0) {
      const turn = { ...latest, ...waiting.shift(), day: dayInBucharest(Date.now()) };
      const { result, refusal } = await play(phone, turn, counts);
      Object.assign(latest, result);
      turns.push({ ...turn, refusal });
      if (turns.length % TURNS_A_ROUND === Math.floor(TURNS_A_ROUND / 2)) {
        counts.restarts++;
        await functions.restart(ROUNDS > 1 ? 'SIGKILL' : 'SIGTERM');
      }
    }
  }

  await Promise.all(phones.map(work));
  await finishTriggers();
  return { turns, counts };
}
