/** Points at a company's record, from a ledger entry, an event, a notification or an audit line. */
export interface RecordRef {
  type:
    | 'attendance'
    | 'bookEvent'
    | 'customer'
    | 'document'
    | 'employee'
    | 'invoice'
    | 'payroll'
    | 'post'
    | 'purchase'
    | 'statement';
  /** For attendance and payroll, the month. */
  id: string;
}
