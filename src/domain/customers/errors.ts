export type CustomersError =
  'alreadyAdded' | 'alreadyArchived' | 'hasInvoices' | 'nothingUnpaid' | 'vatPayerNeedsCode';
