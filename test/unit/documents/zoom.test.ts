import { enlarge, follow, gripOf, WHOLE } from '../../../src/screens/Documents/viewer/zoom';

const FRAME = { width: 400, height: 600 };
const fingersAt = (...places) => gripOf(places.map(x => ({ x, y: 0 })));

test('a pinch enlarges the picture around the fingers', () => {
  expect(follow(WHOLE, fingersAt(80, 120), fingersAt(60, 140), FRAME)).toMatchObject({
    scale: 2,
    x: -100,
  });
});

test('a drag stops where the picture’s edge meets the frame’s', () => {
  const doubled = enlarge(WHOLE, 2, FRAME);
  expect(follow(doubled, fingersAt(-150), fingersAt(150), FRAME)).toMatchObject({
    scale: 2,
    x: 200,
  });
});

test('the picture never gets smaller than its frame', () => {
  expect(enlarge(WHOLE, 0.5, FRAME).scale).toBe(1);
});
