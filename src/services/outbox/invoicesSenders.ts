export const invoicesSenders = {};
