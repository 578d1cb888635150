export const MEGABYTE = 1024 * 1024;

/** A file in a company's media storage, as the record that holds it describes it. */
export interface StoredFile {
  fileId: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

const EXTENSIONS: Partial<Record<string, string>> = {
  'application/pdf': '.pdf',
  'application/xml': '.xml',
  'application/zip': '.zip',
  'image/jpeg': '.jpg',
  'image/png': '.png',
};

export function fileKey(companyId: string, fileId: string): string {
  return `${companyId}/${fileId}`;
}

/** Other apps go by the extension, which a document's name need not have. */
export function fileNameOf({ name, mime }: Pick<StoredFile, 'name' | 'mime'>): string {
  const extension = EXTENSIONS[mime] ?? '';
  return name.toLowerCase().endsWith(extension) ? name : name + extension;
}

/** `84 kB`, `2,4 MB` */
export function formatSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  return kilobytes < 1000
    ? `${kilobytes} kB`
    : `${(kilobytes / 1024).toFixed(1).replace('.', ',')} MB`;
}
