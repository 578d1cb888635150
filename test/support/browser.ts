import { LOOPBACK, portsFor } from '../../dev/ports';
import { launchChromium } from '../../dev/preview/chromium';
import { startPreview } from '../../dev/preview/server';

const ports = portsFor('test');
ports.preview += Number(process.env.JEST_WORKER_ID);

let preview;
let browser;

beforeAll(async () => {
  [preview, browser] = await Promise.all([startPreview(ports), launchChromium()]);
});

afterEach(() => Promise.all(browser.contexts().map(context => context.close())));

afterAll(() => Promise.all([browser.close(), preview.stop()]));

/** The preview in a fresh browser profile, the size of a small phone. */
export async function aPage() {
  const page = await browser.newPage({ locale: 'ro-RO', viewport: { width: 360, height: 740 } });
  page.setDefaultTimeout(60_000);
  await page.goto(`http://${LOOPBACK}:${ports.preview}`);
  return page;
}

export async function aPageOf({ email, password }) {
  const page = await aPage();
  await fill(page, { 'E-mail': email, Parolă: password });
  await tap(page, 'Intră în cont');
  return page;
}

/** The topmost visible element with that text or accessible name. */
export function shown(page, name) {
  const exact = { exact: true };
  return page
    .getByText(name, exact)
    .or(page.getByLabel(name, exact))
    .filter({ visible: true })
    .last();
}

export function tap(page, name) {
  return shown(page, name).click();
}

export async function fill(page, texts) {
  for (const [label, text] of Object.entries(texts)) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
  }
}
