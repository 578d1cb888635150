import { aFakeDevice } from './fakeDevice';

/** A phone whose file picker gives these bytes. */
export function aPhonePicking(bytes) {
  const device = aFakeDevice();
  device.pickers.pickFiles.mockResolvedValue([device.addFile('fisier.csv', 'text/csv', bytes)]);
  return device;
}
