import { formatIban } from '../identifiers/iban';
import { formatLei } from '../money/bani';
import { type Html, html } from '../papers/html';
import { formatAddress } from '../parties/address';
import { type Party, printedCodeOf } from '../parties/party';
import type { Seller } from './invoice';

function detail(label: string, value: string | null): Html | null {
  return value ? html`<p><span class="muted">${label}:</span> ${value}</p>` : null;
}

/** A party as a paper prints it (Fiscal Code art. 319(20); Law 31/1990 art. 74). */
export function partyBlock(
  party: Party & Partial<Pick<Seller, 'shareCapital' | 'bankAccounts'>>,
): Html {
  const { name, regNumber, address, shareCapital, bankAccounts = [] } = party;
  return html`<p><b>${name}</b></p>
    ${[
      detail('Cod fiscal', printedCodeOf(party)),
      detail('Nr. reg. com.', regNumber),
      detail('Adresă', formatAddress(address)),
      detail('Capital social', shareCapital ? formatLei(shareCapital) : null),
      bankAccounts.map(({ iban, bank }) => [
        detail('IBAN', formatIban(iban)),
        detail('Bancă', bank),
      ]),
    ]}`;
}
