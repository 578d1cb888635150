import { useServices } from '../context/ServicesContext';
import type { SentFile } from '../domain/imports/sentFile';
import { readToSend } from '../services/readToSend';
import { useTask } from './useTask';

interface FilePicker {
  /** From the tap until `send` has finished. */
  busy: boolean;
  /** `send` is skipped when the user backs out. */
  pick(send: (file: SentFile) => Promise<void>): Promise<void>;
}

/** Has the user pick one file, and reads it for sending in a call. */
export function usePickFile(): FilePicker {
  const { pickers, files } = useServices().device;
  const task = useTask();

  async function pickAndSend(send: (file: SentFile) => Promise<void>): Promise<void> {
    const [file] = await pickers.pickFiles({ accept: 'any', multiple: false });
    if (file) {
      await send(await readToSend(files, file));
    }
  }

  return { busy: task.busy, pick: send => task.run(() => pickAndSend(send)) };
}
