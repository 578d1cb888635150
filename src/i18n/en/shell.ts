import type { shell as romanian } from '../ro/shell';
import type { Translation } from '../Translation';

export const shell: Translation<typeof romanian> = {
  dashboard: 'Dashboard',
  feed: 'Feed',
  documents: 'Documents',
  invoicing: 'Invoicing',
  hr: 'HR',
  templates: 'Templates',
  switchCompany: 'Switch company',
  someUser: 'User',
  vatPayer: 'VAT payer',
  notVatPayer: 'not a VAT payer',
};
