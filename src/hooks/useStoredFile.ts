import { useCompany } from '../context/CompanyContext';
import { useDevice } from '../context/ServicesContext';
import type { LocalFile } from '../device/Device';
import { fileKey, fileNameOf, type StoredFile } from '../domain/documents/files';
import { useOpenFile } from './useOpenFile';
import { useTask } from './useTask';

export interface StoredFileActions {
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

  async function download(file: StoredFile): Promise<LocalFile> {
    const name = fileNameOf(file);
    const uri = await media.getUrl(fileKey(companyId, file.fileId), name);
    return { uri, name, mime: file.mime, sizeBytes: file.sizeBytes };
  }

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
