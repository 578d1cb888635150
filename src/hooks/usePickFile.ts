import { useServices } from '../context/ServicesContext';
import { AppError } from '../domain/errors/AppError';
import { MEGABYTE, MOST_FILE_MEGABYTES, type SentFile } from '../domain/imports/sentFile';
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
    if (!file) {
      return;
    }
    try {
      if (file.sizeBytes > MOST_FILE_MEGABYTES * MEGABYTE) {
        throw new AppError('imports.fileTooLarge', { max: MOST_FILE_MEGABYTES });
      }
      await send({ name: file.name, base64: await files.readBase64(file) });
    } finally {
      await files.discard(file);
    }
  }

  return { busy: task.busy, pick: send => task.run(() => pickAndSend(send)) };
}
