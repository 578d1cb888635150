import { readFile } from 'node:fs/promises';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { loadOnce } from './loadOnce';

const compiled = loadOnce(async () =>
  WebAssembly.compile(await readFile(require.resolve('@hyzyla/pdfium/pdfium.wasm'))),
);

/**
 * The library never closes a page that it has not drawn, so each file gets an instance of its own,
 * whose memory goes when the pages do.
 */
export async function startPdfium(): ReturnType<typeof PDFiumLibrary.init> {
  const code = await compiled();
  return PDFiumLibrary.init({
    instantiateWasm(imports, onReady) {
      const instance = new WebAssembly.Instance(code, imports);
      onReady(instance);
      return instance.exports;
    },
  });
}
