import { formatAddress } from '../parties/address';
import { type Party, printedCodeOf } from '../parties/party';
import type { Facts } from './placeholders';

export function companyFacts(company: Party, representative: string): Facts {
  return {
    'company.name': company.name,
    'company.fiscalCode': printedCodeOf(company) ?? '',
    'company.regNumber': company.regNumber,
    'company.address': formatAddress(company.address),
    'company.representative': representative,
    // The customary wording, so that a certificate needs no typing.
    'document.purpose': 'instituțiile care o solicită',
  };
}
