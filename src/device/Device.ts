import type { ComponentType, Ref } from 'react';
import type { Day } from '../domain/dates/days';

/** A file on this device. */
export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Each resolves to no files when the user backs out, and rejects with `common.accessDenied`. */
export interface Pickers {
  takePhoto(): Promise<LocalFile[]>;
  pickPhotos(): Promise<LocalFile[]>;
  pickFiles(options: { accept: 'pdfOrImage' | 'any'; multiple: boolean }): Promise<LocalFile[]>;
}

export interface Files {
  /** Copies a picked file to where it outlives a restart, until it is discarded. */
  keep(file: LocalFile): Promise<LocalFile>;
  discard(file: LocalFile): Promise<void>;
  readBase64(file: LocalFile): Promise<string>;
  /** Writes among the downloads. */
  writeBase64(file: { name: string; mime: string; base64: string }): Promise<LocalFile>;
  clearDownloads(): Promise<void>;
}

/** Stored files, by a key of the form `{companyId}/{fileId}`. Refusals are `AppError`s. */
export interface MediaStore {
  put(key: string, file: LocalFile, onProgress?: (fraction: number) => void): Promise<void>;
  /** The address of a local copy, downloaded on first use. */
  getUrl(key: string, fileName: string): Promise<string>;
  remove(key: string): Promise<void>;
}

/** Where the media function is, and who is asking. */
export interface MediaEndpoint {
  url: string;
  getToken(): Promise<string>;
}

export interface PdfViewProps {
  uri: string;
  onError(error: unknown): void;
}

/** Mounted only while a date is being picked. */
export interface DatePickerProps {
  value: Day;
  min?: Day;
  max?: Day;
  onPick(day: Day): void;
  onDismiss(): void;
}

export interface HtmlViewHandle {
  /** Reaches the page as a `message` event on its `window`. */
  postMessage(message: string): void;
}

/** Shows a self-contained page, which cannot navigate away. */
export interface HtmlViewProps {
  html: string;
  /** Scripts run only when this is given. They call `window.ReactNativeWebView.postMessage`. */
  onMessage?(message: string): void;
  ref?: Ref<HtmlViewHandle>;
}

export interface PrintJob {
  html: string;
  fileName: string;
  landscape?: boolean;
}

/** All that the app needs from what it runs on. The entry point hands one in. */
export interface Device {
  /** The system's language, such as `ro`. */
  languageCode: string;
  storage: KeyValueStorage;
  /** Reports the present state at once, then each change. Returns how to stop. */
  watchConnection(listener: (online: boolean) => void): () => void;
  pickers: Pickers;
  files: Files;
  media: MediaStore;
  /** Prints on A4. */
  printToPdf(job: PrintJob): Promise<LocalFile>;
  shareFile(file: LocalFile): Promise<void>;
  shareText(text: string): Promise<void>;
  PdfView: ComponentType<PdfViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  HtmlView: ComponentType<HtmlViewProps>;
}
