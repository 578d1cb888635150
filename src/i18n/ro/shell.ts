export const shell = {
  dashboard: 'Panou',
  feed: 'Flux',
  documents: 'Documente',
  invoicing: 'Facturare',
  hr: 'Personal',
  templates: 'Șabloane',
  switchCompany: 'Schimbă firma',
  someUser: 'Utilizator',
  vatPayer: 'plătitor de TVA',
  notVatPayer: 'neplătitor de TVA',
};
