export type ReceiptsError =
  | 'beforeInvoice'
  | 'beforeStorno'
  | 'nothingOpen'
  | 'notReversible'
  | 'overpayment'
  | 'refundTooLarge';
