import type { Element } from '@xmldom/xmldom';
import type { NamedParty } from '../../../../src/domain/efactura/received';
import { normaliseFiscalCode } from '../../../../src/domain/identifiers/fiscalCode';
import { findSector, formatAddress } from '../../../../src/domain/parties/address';
import { findCounty } from '../../../../src/domain/parties/counties';
import { elementsAt, textsAt } from '../../files/xml';
import { shortTextAt, unreadable } from './readValues';

const ROMANIAN_CODE = /^\d{2,13}$/;
const FOREIGN_VAT_ID = /^[A-Z]{2}[A-Z\d]{2,13}$/;

/** Any of these fields may hold the trade register's number instead, which is passed over. */
function taxIdOf(party: Element): string {
  const idsAt = (path: string): string[] => textsAt(party, path).map(normaliseFiscalCode);
  const taxIds = idsAt('PartyTaxScheme/CompanyID');
  const otherIds = [...idsAt('PartyLegalEntity/CompanyID'), ...idsAt('PartyIdentification/ID')];
  return (
    taxIds.find(id => ROMANIAN_CODE.test(id) || FOREIGN_VAT_ID.test(id)) ??
    otherIds.find(id => ROMANIAN_CODE.test(id)) ??
    ''
  );
}

function addressOf(party: Element): string {
  const part = (path: string): string => shortTextAt(party, `PostalAddress/${path}`);
  const isInRomania = part('Country/IdentificationCode') === 'RO';
  return formatAddress({
    street: part('StreetName'),
    city: findSector(part('CityName')) ?? part('CityName'),
    county: isInRomania ? findCounty(part('CountrySubentity')) : null,
  });
}

export function readParty(invoice: Element, role: string): NamedParty {
  const [party] = elementsAt(invoice, `${role}/Party`);
  if (!party) {
    throw unreadable(role, '');
  }
  const legalName = shortTextAt(party, 'PartyLegalEntity/RegistrationName');
  return {
    name: legalName || shortTextAt(party, 'PartyName/Name'),
    taxId: taxIdOf(party),
    address: addressOf(party),
  };
}
