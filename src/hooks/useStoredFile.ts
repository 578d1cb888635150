import { useCompany } from '../context/CompanyContext';
import { useDevice } from '../context/ServicesContext';
import type { LocalFile } from '../device/Device';
import type { StoredFile } from '../domain/documents/files';
import { localCopyOf } from '../services/localCopy';
import { useOpenFile } from './useOpenFile';
import { useTask } from './useTask';

interface StoredFileActions {
  busy: boolean;
  open(file: StoredFile): Promise<void>;
  share(file: StoredFile): Promise<void>;
}

/** Fetches one of the open company's files, unless the phone has it, then shows or shares it. */
export function useStoredFile(): StoredFileActions {
  const { media, shareFile } = useDevice();
  const companyId = useCompany().id;
  const openFile = useOpenFile();
  const task = useTask();
  const download = (file: StoredFile): Promise<LocalFile> => localCopyOf(media, companyId, file);

  return {
    busy: task.busy,
    open: file =>
      task.run(
        () => download(file),
        copy => openFile(file.name, copy),
      ),
    share: file => task.run(async () => shareFile(await download(file))),
  };
}
