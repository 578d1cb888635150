import type { RegisterError } from '../../domain/register/errors';
import type { register as romanian } from '../ro/register';
import type { Translation } from '../Translation';

export const register: Translation<typeof romanian> = {
  title: 'Company check',
  open: 'Check a company',
  check: 'Check',
  checkThis: 'Check in the register',
  lookUp: 'Look up in the register',
  codeHint: 'With or without RO.',
  intro: 'Find out who a customer, a supplier or a partner is before you work with them.',
  unknown: 'Unknown',
  status: { active: 'Active', inactive: 'Inactive', unknown: 'Status unknown' },
  remarks: {
    struckOff: 'Struck off',
    bankrupt: 'Bankrupt',
    liquidation: 'In liquidation',
    dissolution: 'In dissolution',
    suspended: 'Activity suspended',
    insolvent: 'Insolvent',
  },
  provenance: 'Data as of {{date}}. Source: {{source}}.',
  notFound: 'Company not found',
  notFoundHint: 'The code is valid, but our data lacks it. You can type the details in.',
  filled: 'Filled in from the register (as of {{date}}).',
  vatUnknown: 'We do not know whether it pays VAT: choose below.',
  addressIncomplete: 'The register lacks part of the address.',
  saveAsCustomer: 'Save as customer',
  typeIn: 'Add the customer by hand',
  openCustomer: 'Open the customer',
};

export const registerErrors: Record<RegisterError, string> = {
  unavailable: 'The company register cannot be read right now. Try again.',
};
