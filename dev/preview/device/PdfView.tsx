import axios from 'axios';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Page, Skeleton } from '../../../src/components';
import type { PdfViewProps } from '../../../src/device/Device';
import { shadows } from '../../../src/theme';
import { readBlob } from './files';

const PAGE_STYLE = { width: '100%', boxShadow: shadows.low };

async function drawPages(uri: string, signal: AbortSignal): Promise<string[]> {
  const { data } = await axios.post<string[]>('/pages', await readBlob(uri), { signal });
  return data;
}

export function PdfView({ uri, onError }: PdfViewProps): ReactElement {
  const [pages, setPages] = useState<string[] | null>(null);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const request = new AbortController();
    setPages(null);
    drawPages(uri, request.signal).then(setPages, error => {
      if (!request.signal.aborted) {
        setPages([]);
        fail(error);
      }
    });
    return () => request.abort();
  }, [uri]);

  return (
    <Page>
      {pages === null && <Skeleton rows={3} />}
      {pages?.map((picture, index) => (
        <img key={index} src={picture} alt={`${index + 1} / ${pages.length}`} style={PAGE_STYLE} />
      ))}
    </Page>
  );
}
