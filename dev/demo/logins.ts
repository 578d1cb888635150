export const DEMO_PASSWORD = 'raboj-demo';

export const DEMO_LOGINS = {
  admin: { email: 'ioana@raboj.test', name: 'Ioana Marin', about: 'accountant, runs the firm' },
  accountant: { email: 'radu@raboj.test', name: 'Radu Enache', about: 'accountant at the firm' },
  workshop: { email: 'mihai@raboj.test', name: 'Mihai Gorun', about: 'owns a furniture workshop' },
  shop: { email: 'elena@raboj.test', name: 'Elena Dobre', about: 'owns a grocery' },
  studio: {
    email: 'sorina@raboj.test',
    name: 'Sorina Pavel',
    about: 'owns a design studio, no VAT',
  },
};

/** A company in the bundled register, for trying "add by fiscal code". */
export const FISCAL_CODE_TO_TRY = '1973096';
