export { invoicesErrors } from './invoicesErrors';

export const invoices = {
  audit: {
    addOpening: 'A adăugat o factură veche, neîncasată',
    cancel: 'A anulat factura',
    convert: 'A transformat o proformă în factură',
    issue: 'A emis factura',
    markSent: 'A marcat factura ca trimisă',
    storno: 'A emis factura storno',
    verify: 'A verificat factura',
  },
};
