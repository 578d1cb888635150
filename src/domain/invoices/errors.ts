export type InvoicesError =
  | 'alreadySent' | 'cancelled' | 'cancelLocked' | 'converted' | 'draftIssued' | 'dueBeforeIssue' | 'duplicateNumber' | 'emptyStorno'
  | 'hasReceipts' | 'incompleteAddress' | 'invalidSeries' | 'noExemptionGround' | 'noLines' | 'notCreditable'
  | 'notProforma' | 'noZeroVatReason' | 'numberAhead' | 'reverseChargeBuyer' | 'stornoTooLarge'
  | 'suppliedAfterIssue' | 'totalTooLarge' | 'zeroQuantity' | 'zeroTotal';
