import type { Company } from '../../../src/domain/companies/company';
import { groupBy } from '../../../src/domain/lists/groups';
import { profilesOf } from '../companies/people';
import type { Handler } from '../core/context';
import { jsonLine, type Piece, piecesAfter } from './allRecords';
import { type Folder, MAX_BYTES, storeArchive, zip } from './archive';

/** Leaves time to zip and store the part before the phone stops waiting. */
const MAX_READING_MS = 45_000;

/** Takes at least one piece, so that an export always moves on. */
async function fillPart(
  pieces: AsyncIterable<Piece>,
): Promise<{ taken: Piece[]; isLast: boolean }> {
  const deadline = Date.now() + MAX_READING_MS;
  const taken: Piece[] = [];
  let sizeBytes = 0;
  for await (const piece of pieces) {
    sizeBytes += piece.bytes.length;
    if (taken.length > 0 && (sizeBytes > MAX_BYTES || Date.now() > deadline)) {
      return { taken, isLast: false };
    }
    taken.push(piece);
  }
  return { taken, isLast: true };
}

/** Lists of records carry the part's number, so that all parts can be unpacked into one folder. */
function folderOf(pieces: Piece[], part: number): Folder {
  return Object.fromEntries(
    [...groupBy(pieces, piece => piece.path)].map(([path, group]) => [
      path.replace(/\.jsonl$/, `-${part}.jsonl`),
      Buffer.concat(group.map(piece => piece.bytes)),
    ]),
  );
}

/** Records name users by id, so the first part says who they are. */
async function companyFolder(company: Company): Promise<Folder> {
  const people = await profilesOf(company);
  return {
    'date/company.jsonl': jsonLine(company),
    'date/people.jsonl': Buffer.concat(
      people.map(({ id, displayName }) => jsonLine({ id, displayName })),
    ),
  };
}

export const nextPart: Handler<'exports', 'nextPart'> = async ({ after }, context) => {
  const { company, today } = context;
  const part = (after?.part ?? 0) + 1;
  const { taken, isLast } = await fillPart(piecesAfter(company.id, after));
  const archive = zip({ ...(!after && (await companyFolder(company))), ...folderOf(taken, part) });
  const last = taken[taken.length - 1];
  return {
    file: await storeArchive(context, `${today}-partea-${part}`, archive),
    bookmark: isLast ? null : { part, collection: last.collection, id: last.id },
  };
};
