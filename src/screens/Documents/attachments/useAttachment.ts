import { useState } from 'react';
import type { LocalFile } from '../../../device/Device';
import { useUploads } from '../upload/useUploads';

export interface AttachmentDraft {
  file: LocalFile | null;
  setFile(file: LocalFile | null): void;
  /** Puts the file in the outbox and gives its id. Call it before queueing the post. */
  queue(): Promise<string | null>;
}

/** The file that a post being written will carry. */
export function useAttachment(): AttachmentDraft {
  const uploads = useUploads();
  const [file, setFile] = useState<LocalFile | null>(null);
  return {
    file,
    setFile,
    async queue() {
      const id = file && (await uploads.queue(file, { category: null, isAttachment: true }));
      setFile(null);
      return id;
    },
  };
}
