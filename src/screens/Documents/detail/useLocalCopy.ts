import { useEffect, useState } from 'react';
import { useCompany } from '../../../context/CompanyContext';
import { useDevice } from '../../../context/ServicesContext';
import type { CompanyDocument } from '../../../domain/documents/document';
import { fileKey, fileNameOf } from '../../../domain/documents/files';
import { useOnline } from '../../../hooks/useOnline';

/** Null while the file cannot be had. Opening it then tells the user why. */
export function useLocalCopy(document: CompanyDocument): string | null {
  const { media } = useDevice();
  const online = useOnline();
  const key = fileKey(useCompany().id, document.fileId);
  const name = fileNameOf(document);
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    let isWanted = true;
    media
      .getUrl(key, name)
      .catch(() => null)
      .then(copy => isWanted && setUri(copy));
    return () => {
      isWanted = false;
    };
  }, [media, key, name, online]);
  return uri;
}
