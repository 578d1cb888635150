import { addReadyDocument } from '../../functions/src/documents/addReadyDocument';
import { openPdf } from '../../functions/src/documents/reading/pdf';
import { toSharp } from '../../functions/src/documents/reading/picture';
import { readDocument } from '../../functions/src/documents/reading/readDocument';
import type { Company } from '../../src/domain/companies/company';
import { addDays } from '../../src/domain/dates/days';
import { type CompanyDocument, filingOf } from '../../src/domain/documents/document';
import type { Actor } from '../actors';
import { companyOf } from '../changes';
import { type Demo, type Trade, TRADES } from './cast';
import * as papers from './papers';
import { textPdf } from './textPdf';

const SUPPLIES: Record<Trade, papers.Supply> = {
  workshop: {
    supplier: 'Gaterul Bârsei SRL',
    series: 'GAT',
    goods: 'Cherestea de stejar, uscată',
    net: 420_000,
  },
  shop: {
    supplier: 'Ambalaje Cibin SRL',
    series: 'CIB',
    goods: 'Pungi de hârtie și caserole',
    net: 186_000,
  },
  studio: {
    supplier: 'Tipografia Litera Mică SRL',
    series: 'TLM',
    goods: 'Mape de prezentare',
    net: 64_000,
  },
};

const SHEET = { width: 460, height: 650, margin: 32 };
const TILL_ROLL = { width: 226, height: 280, margin: 18 };

async function photoOf(pdf: Buffer): Promise<Buffer> {
  const [page] = await openPdf(pdf);
  return toSharp(await page.draw())
    .resize(900)
    .jpeg()
    .toBuffer();
}

/** A photo takes the reading of the PDF that it was drawn from, which spares the recognition. */
async function upload(
  user: Actor,
  company: Company,
  name: string,
  pdf: Buffer,
  photo?: Buffer,
): Promise<CompanyDocument> {
  const file = photo
    ? { bytes: photo, mime: 'image/jpeg' }
    : { bytes: pdf, mime: 'application/pdf' };
  const reading = await readDocument(pdf, company);
  return addReadyDocument(
    { company, userId: user.userId, now: user.now() },
    { name, ...file, ...reading },
  );
}

async function addPapers(demo: Demo, trade: Trade): Promise<void> {
  const { owner, accountant } = demo[trade];
  const company = await companyOf(owner);

  async function file(name: string, daysIn: number, lines: string[]): Promise<void> {
    const day = addDays(demo.firstDay, daysIn);
    const document = await upload(owner.on(day), company, name, textPdf(lines, SHEET));
    await accountant
      .on(day)
      .call('documents', 'confirm', { documentId: document.id, ...filingOf(document) });
  }

  await file('Certificat ONRC', 1, papers.registrationCertificate(company));
  await file('Contract sediu', 12, papers.lease(company, demo.firstDay));

  const supply = SUPPLIES[trade];
  const invoiced = addDays(demo.today, -2);
  const invoice = textPdf(papers.supplierInvoice(company, invoiced, supply), SHEET);
  await upload(owner.on(invoiced), company, `Factura ${supply.series} 2041`, invoice);

  if (trade === 'workshop') {
    await file('Fișa postului de tâmplar', 150, papers.jobDescription(company));
    const yesterday = addDays(demo.today, -1);
    const receipt = textPdf(papers.tillReceipt(yesterday), TILL_ROLL);
    await upload(owner.on(yesterday), company, 'Bon feronerie', receipt, await photoOf(receipt));
  }
}

export async function addDocuments(demo: Demo): Promise<void> {
  await Promise.all(TRADES.map(trade => addPapers(demo, trade)));
}
