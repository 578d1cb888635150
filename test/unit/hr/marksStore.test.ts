import { AppError } from '../../../src/domain/errors/AppError';
import { createMarksStore, marksAhead } from '../../../src/store/marksStore';

const MONDAY = { employeeId: 'ana', from: '2027-03-01', to: '2027-03-01', code: 'W' };
const TUESDAY = { ...MONDAY, from: '2027-03-02', to: '2027-03-02' };

function aGrid() {
  const server = { save: jest.fn(async () => ({ ana: 1 })), onRefused: jest.fn() };
  const store = createMarksStore(server);
  const shownOver = revision => marksAhead(store.getState().marks, 'ana', revision);
  return { ...server, ...store.getState(), shownOver };
}

beforeEach(() => jest.useFakeTimers());

test('taps in quick succession are saved together', async () => {
  const { add, save } = aGrid();
  add(MONDAY);
  await jest.advanceTimersByTimeAsync(500);
  add(TUESDAY);
  await jest.runAllTimersAsync();
  expect(save.mock.calls).toEqual([[[MONDAY, TUESDAY]]]);
});

test('a tap made during a save goes in the next one', async () => {
  const { add, flush, save } = aGrid();
  add(MONDAY);
  flush();
  add(TUESDAY);
  await flush();
  expect(save.mock.calls).toEqual([[[MONDAY]], [[TUESDAY]]]);
});

test('a saved tap shows until the sheet that holds it arrives', async () => {
  const { add, flush, shownOver } = aGrid();
  add(MONDAY);
  await flush();
  expect([shownOver(0), shownOver(1)]).toEqual([[MONDAY], []]);
});

test('a refused tap is taken back, with the reason', async () => {
  const { add, flush, save, onRefused, shownOver } = aGrid();
  save.mockRejectedValueOnce(new AppError('hr.monthClosed'));
  add(MONDAY);
  expect(await flush()).toBe(false);
  expect(shownOver(0)).toEqual([]);
  expect(onRefused.mock.calls[0][0].code).toBe('hr.monthClosed');
});

test('a retry makes the lost taps again', async () => {
  const { add, save, onRefused } = aGrid();
  save.mockRejectedValueOnce(new AppError('common.unreachable'));
  onRefused.mockImplementation((_, retry) => retry());
  add(MONDAY);
  await jest.runAllTimersAsync();
  expect(save.mock.calls).toEqual([[[MONDAY]], [[MONDAY]]]);
});
