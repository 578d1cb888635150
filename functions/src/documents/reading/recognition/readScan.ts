import type { Picture } from '../picture';
import type { PageReading } from '../readPage';
import { readFigures } from './figures';
import { readProse } from './prose';
import { findText, uprightTurn } from './scan';

export async function readScan(picture: Picture): Promise<PageReading> {
  const scan = await findText(picture);
  if (!scan) {
    return { text: '', turn: 0, figures: async () => '' };
  }
  const { text, words } = await readProse(scan);
  return { text, turn: uprightTurn(scan), figures: () => readFigures(scan, words) };
}

export async function readOnlyFigures(picture: Picture): Promise<string> {
  const scan = await findText(picture);
  return scan ? readFigures(scan, []) : '';
}
