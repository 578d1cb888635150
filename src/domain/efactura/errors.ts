export type EfacturaError =
  | 'notAnInvoice'
  | 'notForEfactura'
  | 'otherBuyer'
  | 'ownInvoice'
  | 'rejection'
  | 'severalInvoices'
  | 'unreadableField'
  | 'vatDrift';
