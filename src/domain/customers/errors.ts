export type CustomersError =
  'alreadyAdded' | 'alreadyArchived' | 'hasInvoices' | 'vatPayerNeedsCode';
