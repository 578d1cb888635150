import fc from 'fast-check';
import { mediaEndpoint } from '../../../src/api/firebase';
import { fileKey } from '../../../src/domain/documents/files';
import { newId } from '../../../src/domain/identifiers/ids';
import { aClientOf } from '../../support/clients';
import { anyDamaged, resultOrRefusal, ROUNDS, SEED } from '../../support/damage';
import { aFunctionsProcess } from '../../support/functionsProcess';
import { askMedia } from '../../support/media';
import { moveToOwnProject, writeTimesIn } from '../../support/ownProject';
import { anOwner } from '../../support/people';
import { UPLOADS } from '../../support/validFiles';

const projectId = moveToOwnProject();

let owner;
let ports;
let endpoint;

beforeAll(async () => {
  [owner, { ports }] = await Promise.all([anOwner(), aFunctionsProcess(projectId)]);
});

beforeEach(async () => {
  endpoint = mediaEndpoint(await aClientOf(owner, ports, projectId));
});

describe.each(['GET', 'PUT', 'DELETE'])('%s', method => {
  test.each([
    ['no id', ''],
    ['a path as its id', 'a%2Fb'],
    ['a huge id', 'x'.repeat(2000)],
    ['an id that Firestore reserves', '__name__'],
    ['a broken escape as its id', '%E0%A4%A'],
  ])('of a file with %s is refused by name', async (_, fileId) => {
    await expect(askMedia(endpoint, method, fileKey(owner.companyId, fileId))).rejects.toThrow(
      /common.(required|invalidValue)/,
    );
  });
});

test.each([
  ['GET', 'common.notFound'],
  ['PUT', 'documents.unsupportedType'],
])('%s with nothing to it is refused as %s', async (method, code) => {
  await expect(askMedia(endpoint, method, fileKey(owner.companyId, 'none'))).rejects.toThrow(code);
});

test('a damaged file is either kept byte for byte, or refused with nothing written', async () => {
  async function check(text) {
    const [key, bytes] = [fileKey(owner.companyId, newId()), Buffer.from(text, 'latin1')];
    const before = await writeTimesIn(projectId);
    const { refusal } = await resultOrRefusal(() => askMedia(endpoint, 'PUT', key, bytes));
    if (refusal) {
      expect(await writeTimesIn(projectId)).toEqual(before);
    } else {
      expect((await askMedia(endpoint, 'GET', key)).data).toEqual(bytes);
    }
  }
  await fc.assert(fc.asyncProperty(anyDamaged(UPLOADS), check), {
    seed: SEED,
    numRuns: 30 * ROUNDS,
  });
});
