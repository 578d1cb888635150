import { printedArea } from '../../../functions/src/documents/reading/recognition/printedArea';

const SIDE = 200;

const pictureOf = greyAt => ({
  width: SIDE,
  height: SIDE,
  pixels: Uint8Array.from({ length: SIDE * SIDE }, (_, i) =>
    greyAt(i % SIDE, Math.floor(i / SIDE)),
  ),
});

const isInStroke = (x, y) => x === 100 && y >= 90 && y < 110;
const isInCross = (x, y) => isInStroke(x, y) || isInStroke(y, x);

test('faint print counts, but the edge of the sheet does not', () => {
  const sheetOnDesk = pictureOf((x, y) => (isInCross(x, y) ? 200 : x < 30 ? 60 : 230));

  expect(printedArea(sheetOnDesk)).toEqual({ left: 84, top: 84, width: 32, height: 32 });
});

test('a picture in which nothing stands out is searched whole', () => {
  expect(printedArea(pictureOf(() => 230))).toEqual({ left: 0, top: 0, width: SIDE, height: SIDE });
});
