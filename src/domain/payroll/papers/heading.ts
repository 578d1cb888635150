import type { CompanyIdentity } from '../../companies/company';
import { formatDay } from '../../dates/format';
import { formatFiscalCode } from '../../identifiers/fiscalCode';
import type { RegisterEntry } from '../../templates/archive';
import { dotted } from '../../text/dotted';

/** Who issued a paper, and under which number. */
export function issuerLineOf(company: CompanyIdentity, { number, date }: RegisterEntry): string {
  return dotted(
    company.name,
    `CUI ${formatFiscalCode(company.fiscalCode, company.vatPayer)}`,
    `Nr. ${number} din ${formatDay(date)}`,
  );
}
