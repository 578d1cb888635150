import type { Invoice, Seller } from '../../../../src/domain/invoices/invoice';
import { formatLei } from '../../../../src/domain/money/bani';
import type { Address } from '../../../../src/domain/parties/address';
import { type Party, printedCodeOf } from '../../../../src/domain/parties/party';
import type { XmlTree } from '../../files/writeXml';

/** Stands for a private buyer's CNP, which they need not give. */
const PRIVATE_BUYER = '0'.repeat(13);

function addressOf({ street, city, county }: Address): XmlTree {
  return {
    'cbc:StreetName': street,
    'cbc:CityName': county === 'B' ? city.replace(' ', '').toUpperCase() : city,
    'cbc:CountrySubentity': `RO-${county}`,
    'cac:Country': { 'cbc:IdentificationCode': 'RO' },
  };
}

/** Under any scheme but `VAT`, the code is a plain tax registration. */
function taxSchemeOf(party: Party): XmlTree {
  return {
    'cbc:CompanyID': printedCodeOf(party),
    'cac:TaxScheme': { 'cbc:ID': party.vatPayer ? 'VAT' : 'TAX' },
  };
}

export function sellerOf(seller: Seller): XmlTree {
  const { name, fiscalCode, regNumber, shareCapital } = seller;
  const capital = shareCapital !== null && `Capital social: ${formatLei(shareCapital)}`;
  return {
    'cac:PostalAddress': addressOf(seller.address),
    'cac:PartyTaxScheme': taxSchemeOf(seller),
    'cac:PartyLegalEntity': {
      'cbc:RegistrationName': name,
      'cbc:CompanyID': fiscalCode,
      'cbc:CompanyLegalForm': [regNumber, capital].filter(Boolean).join(', '),
    },
  };
}

/** An invoice outside the scope of VAT may not name even the buyer's VAT id (rule BR-O-02). */
export function buyerOf({ seller, buyer }: Invoice): XmlTree {
  const namesVatId = seller.vatPayer && buyer.vatPayer && buyer.fiscalCode !== null;
  return {
    'cac:PostalAddress': addressOf(buyer.address),
    'cac:PartyTaxScheme': namesVatId && taxSchemeOf(buyer),
    'cac:PartyLegalEntity': {
      'cbc:RegistrationName': buyer.name,
      'cbc:CompanyID': buyer.fiscalCode ?? PRIVATE_BUYER,
    },
  };
}
