import type { Element } from '@xmldom/xmldom';
import type { ReceivedInvoice } from '../../../src/domain/efactura/received';
import { AppError } from '../../../src/domain/errors/AppError';
import { elementsAt, isXml, parseXml, refuseOversizedXml } from '../files/xml';
import { isZip, unzip } from '../files/zip';
import { isInvoice, readInvoice } from './ubl/readInvoice';

/** An XML file, but not the agency's signature, nor one of the `._` files that macOS zips along. */
const MESSAGE_NAME = /(^|\/)(?!semnatura_|\._)[^/]*\.xml$/i;

function rootsIn(bytes: Buffer): Element[] {
  if (isZip(bytes)) {
    const messages = unzip(bytes).filter(({ name }) => MESSAGE_NAME.test(name));
    refuseOversizedXml(messages.map(message => message.bytes).join(''));
    return messages.map(message => parseXml(message.bytes));
  }
  return isXml(bytes) ? [parseXml(bytes)] : [];
}

function refuseRejection(roots: Element[]): void {
  const rejection = roots.find(root => root.localName === 'header');
  if (rejection) {
    const errors = elementsAt(rejection, 'Error').map(error => error.getAttribute('errorMessage'));
    const reason = errors.join(' ').replace(/\s+/g, ' ').slice(0, 500);
    throw new AppError('efactura.rejection', { reason });
  }
}

/** Reads a supplier's XML, or the ZIP in which the tax agency delivers one. */
export function readReceived(bytes: Buffer): ReceivedInvoice {
  const roots = rootsIn(bytes);
  refuseRejection(roots);
  const invoices = roots.filter(isInvoice);
  if (invoices.length !== 1) {
    throw new AppError(invoices.length > 1 ? 'efactura.severalInvoices' : 'efactura.notAnInvoice');
  }
  return readInvoice(invoices[0]);
}
