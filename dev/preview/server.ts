import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import path from 'node:path';
import { buffer, json } from 'node:stream/consumers';
import { context } from 'esbuild';
import type { Browser } from 'playwright-core';
import { buildEditor } from '../../editor/build';
import type { PrintJob } from '../../src/device/Device';
import { LOOPBACK, type Ports } from '../ports';
import { bundleOptions } from './bundle';
import { launchChromium } from './chromium';
import { drawPdfPages, printPdf } from './pdf';

const ICON_FONT = '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

interface Route {
  mime: string;
  reply(request: IncomingMessage): Promise<string | Uint8Array>;
}

function fileRoute(mime: string, file: string): Route {
  return { mime, reply: () => readFile(path.resolve(__dirname, file)) };
}

async function pagesAsJson(request: IncomingMessage): Promise<string> {
  const pictures = await drawPdfPages(await buffer(request));
  return JSON.stringify(pictures.map(png => `data:image/png;base64,${png.toString('base64')}`));
}

async function serve(
  routes: Record<string, Route>,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const route = routes[`${request.method} ${request.url?.split('?')[0]}`];
  const isForeignPost =
    request.method === 'POST' && request.headers['sec-fetch-site'] === 'cross-site';
  if (!route || isForeignPost) {
    response.writeHead(404).end();
    return;
  }
  try {
    const body = await route.reply(request);
    response.writeHead(200, { 'Content-Type': route.mime }).end(body);
  } catch (error) {
    console.error(`Preview: ${request.url} failed. ${error}`);
    response.writeHead(500, { 'Content-Type': 'text/plain' }).end(String(error));
  }
}

/** Serves the app to a browser, rebuilding it on each page load. */
export async function startPreview(ports: Ports): Promise<{ stop(): Promise<void> }> {
  buildEditor();
  const bundler = await context(bundleOptions(ports));
  let printer: Promise<Browser> | undefined;

  async function bundle(): Promise<Uint8Array> {
    const { outputFiles } = await bundler.rebuild();
    return outputFiles[0].contents;
  }

  async function print(request: IncomingMessage): Promise<Buffer> {
    const job = (await json(request)) as PrintJob;
    printer ??= launchChromium();
    return printPdf(await printer, job);
  }

  const routes = {
    'GET /': fileRoute('text/html', 'index.html'),
    'GET /icon.svg': fileRoute('image/svg+xml', '../../assets/icon.svg'),
    'GET /icons.ttf': fileRoute('font/ttf', require.resolve(ICON_FONT)),
    'GET /keptFiles.js': fileRoute('text/javascript', 'keptFiles.js'),
    'GET /main.js': { mime: 'text/javascript', reply: bundle },
    'POST /print': { mime: 'application/pdf', reply: print },
    'POST /pages': { mime: 'application/json', reply: pagesAsJson },
  };
  const server = createServer((request, response) => serve(routes, request, response));
  await once(server.listen(ports.preview, LOOPBACK), 'listening');

  return {
    async stop() {
      server.close().closeAllConnections();
      await Promise.all([bundler.dispose(), printer?.then(browser => browser.close())]);
    },
  };
}
