import { fireEvent, screen } from '@testing-library/react-native';
import { press, see } from '../../support/app';

// Where the sample's records show: the tab, what is pressed there, and a text that then appears.
// None of it depends on today's date.

/** The phone keeps a copy of these. */
export const SAVED_STOPS = [
  ['a thread', 'Flux', ['1 comentariu'], 'Îl trimit azi'],
  ['the documents', 'Documente', [], 'Contract de chirie'],
  ['an invoice', 'Facturare', [/^GOR 0001/], 'Scaun din stejar'],
  ['a customer', 'Facturare', ['Clienți', 'Cafeneaua Tâmpa SRL'], /^Sold \d/],
  ['a purchase', 'Panou', ['Achiziții', 'Cherestea Bârsa SRL'], '39,50 lei'],
  ['the staff', 'Personal', [], 'Barbu Andrei'],
  ['a template', 'Șabloane', ['Ale mele'], 'Recomandare'],
];

export const ONLINE_STOPS = [
  ['a draft', 'Facturare', ['Ciornă'], 'Salvează ciorna'],
  ['a bank statement', 'Facturare', ['Încasări', /^Extrase de cont/, /03\.2026/], /^Incasare/],
  ['an employee', 'Personal', ['Barbu Andrei'], '4.600,00 lei'],
  ['a payroll', 'Personal', ['Salarii', /ianuarie 2026/i], 'Plăți și documente'],
  ['the archive', 'Șabloane', [/^Arhiv/], /10\.03\.2026/],
  ['the notifications', 'Panou', [/^Notificări/], /GOR 0001/],
  ['the audit trail', 'Panou', ['Setări', 'Jurnalul modificărilor'], /^Ana Pop · 10\.03\.2026/],
];

export async function visit(tab, presses, text) {
  fireEvent.press(await screen.findByRole('tab', { name: new RegExp(`^${tab}`) }));
  for (const name of presses) {
    await press(name);
  }
  return see(text);
}

/** The file that the waiting upload points at. */
export function addSamplePhoto(device) {
  return device.addFile('bon.jpg', 'image/jpeg', Buffer.from('ffd8ffe0', 'hex'));
}
