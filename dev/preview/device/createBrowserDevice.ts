import axios from 'axios';
import type {
  Device,
  KeyValueStorage,
  LocalFile,
  MediaEndpoint,
  PrintJob,
} from '../../../src/device/Device';
import { DatePicker } from './DatePicker';
import { files, localFileOf, readBlob } from './files';
import { HtmlView } from './HtmlView';
import { createMediaStore } from './mediaStore';
import { PdfView } from './PdfView';
import { pickers } from './pickers';

const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};

function watchConnection(listener: (online: boolean) => void): () => void {
  const watch = new AbortController();
  window.addEventListener('online', () => listener(true), { signal: watch.signal });
  window.addEventListener('offline', () => listener(false), { signal: watch.signal });
  listener(navigator.onLine);
  return () => watch.abort();
}

async function printToPdf(job: PrintJob): Promise<LocalFile> {
  const { data } = await axios.post<Blob>('/print', job, { responseType: 'blob' });
  return localFileOf(data, job.fileName);
}

async function download(file: LocalFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await readBlob(file.uri));
  link.download = file.name;
  link.click();
}

export function createBrowserDevice(endpoint: MediaEndpoint): Device {
  return {
    languageCode: navigator.language.split('-')[0],
    storage,
    watchConnection,
    pickers,
    files,
    media: createMediaStore(endpoint),
    printToPdf,
    shareFile: download,
    shareText: text => navigator.clipboard.writeText(text),
    PdfView,
    DatePicker,
    HtmlView,
  };
}
