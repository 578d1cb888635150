import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { Timestamp } from 'firebase-admin/firestore';
import { db } from '../../functions/src/core/firestore';
import { writeTimesIn } from './ownProject';

const FOLDER = 'test/samples';

/** Oldest first. */
export function sampledVersions() {
  return readdirSync(FOLDER).sort((a, b) => a.localeCompare(b, 'en', { numeric: true }));
}

/** JSON has no timestamps or bytes, so each becomes an object with one telling field. */
function toJson(name, value) {
  const original = this[name];
  if (original instanceof Timestamp) {
    return { $timestamp: original.toDate() };
  }
  return Buffer.isBuffer(original) ? { $bytes: original.toString('base64') } : value;
}

function fromJson(_, value) {
  if (value?.$timestamp) {
    return Timestamp.fromDate(new Date(value.$timestamp));
  }
  return value?.$bytes ? Buffer.from(value.$bytes, 'base64') : value;
}

/** `firestore` holds records by their paths, and `phone` the accountant's storage by its keys. */
export function readSample(version) {
  const read = name => JSON.parse(readFileSync(`${FOLDER}/${version}/${name}.json`), fromJson);
  return { firestore: read('firestore'), phone: read('phone') };
}

export function writeSample(version, parts) {
  mkdirSync(`${FOLDER}/${version}`, { recursive: true });
  for (const [name, part] of Object.entries(parts)) {
    writeFileSync(`${FOLDER}/${version}/${name}.json`, JSON.stringify(part, toJson));
  }
}

/** Makes the sample all that the project holds. Gives its accountant, as their phone knows them. */
export async function loadSample(version, projectId) {
  const { firestore, phone } = readSample(version);
  const batch = db.batch();
  Object.keys(await writeTimesIn(projectId)).forEach(path => batch.delete(db.doc(path)));
  Object.entries(firestore).forEach(([path, fields]) => batch.set(db.doc(path), fields));
  await batch.commit();

  const { id: userId, email } = phone['session/user'].value;
  return { userId, email, companyId: phone[`cache/${userId}/chosenCompany`].value };
}
