import { useDevice } from '../context/ServicesContext';
import type { LocalFile } from '../device/Device';
import { useTask } from './useTask';

/** Offers a file that is on the phone to other apps. */
export function useShareFile(): { busy: boolean; run(file: LocalFile): Promise<void> } {
  const { shareFile } = useDevice();
  const task = useTask();
  return { busy: task.busy, run: file => task.run(() => shareFile(file)) };
}
