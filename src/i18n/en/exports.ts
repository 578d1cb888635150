import type { ExportsError } from '../../domain/exports/errors';
import type { exports as romanian } from '../ro/exports';
import type { Translation } from '../Translation';

export const exports: Translation<typeof romanian> = {
  title: 'Export',
  about: 'A month’s journals and SAGA files',
  share: 'Share or save',
  month: {
    title: 'A month, for the accountant',
    contents:
      'One ZIP with the sales and purchase journals (Excel), the e-Factura files and SAGA’s import files.',
    prepare: 'Prepare the month',
    sales: 'Sales without VAT',
    salesVat: 'VAT collected',
    purchases: 'Purchases without VAT',
    purchasesVat: 'VAT on purchases',
    byHand_one: 'One paper has to be typed into SAGA. The journal marks it under Observații.',
    byHand_other:
      '{{count}} papers have to be typed into SAGA. The journals mark them under Observații.',
  },
  all: {
    title: 'All of the company’s records',
    contents:
      'Every record (JSON) and every stored file, in one or more ZIPs. They hold pay and CNPs, so keep them somewhere safe.',
    prepare: 'Prepare all records',
    resume: 'Continue with part {{number}}',
    working: 'Preparing part {{number}}. Stay on this screen.',
    part: 'Part {{number}}',
    done: 'The export is complete. Save each part before you close this screen.',
  },
};

export const exportsErrors: Record<ExportsError, string> = {
  emptyMonth: 'This month has no sales, purchases, receipts or payments.',
  monthTooLarge:
    'A month’s export holds at most {{max}} papers of a kind and {{megabytes}} MB. Export all of the company’s records instead.',
};
