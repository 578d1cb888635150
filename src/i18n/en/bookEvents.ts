export const eventKinds = {
  tillSales: {
    name: 'Till sales',
    hint: 'The day’s total, from the Z report. Leave out sales that you invoiced in Răboj.',
  },
  otherIncome: {
    name: 'Other income',
    hint: 'Money received with no invoice: interest, damages, grants.',
  },
  stockUsed: {
    name: 'Merchandise sold or used',
    hint: 'At what it cost to buy. Stock goes down, and expenses go up.',
  },
  feePaid: {
    name: 'Fee or interest',
    hint: 'An expense paid with no invoice, such as the bank’s fee.',
  },
  taxPaid: {
    name: 'Tax paid',
    hint: 'Income or profit tax, and local taxes. VAT and wage taxes have their own forms.',
  },
  wagesPaid: {
    name: 'Wages paid',
    hint: 'An advance or the balance. The cost counts once, with or without payroll in Răboj.',
  },
  wageTaxesPaid: {
    name: 'Wage taxes paid',
    hint: 'CAS, CASS, income tax and CAM. The cost counts once, with or without payroll in Răboj.',
  },
  sickPayRefunded: {
    name: 'Sick pay refunded',
    hint: 'What the health fund paid back for medical leave. If you do not run payroll in Răboj, record it as other income.',
  },
  vatPaid: { name: 'VAT paid', hint: 'Paying a VAT return. Profit does not change.' },
  vatRefunded: {
    name: 'VAT refunded',
    hint: 'VAT that the state paid back into the bank. Profit does not change.',
  },
  cashDeposited: { name: 'Cash deposit', hint: 'Money moved from cash to the bank.' },
  cashWithdrawn: { name: 'Cash withdrawal', hint: 'Money moved from the bank to cash.' },
  fundingIn: {
    name: 'Owner’s money or loan in',
    hint: 'Money from an owner or a lender. It is not income.',
  },
  fundingOut: {
    name: 'Dividends or loan repaid',
    hint: 'Money to an owner, or a loan instalment less its interest. It is not an expense.',
  },
  overpaymentReceived: {
    name: 'Overpayment received',
    hint: 'What a customer paid beyond their invoices. It is not income: you owe it back.',
  },
  overpaymentReturned: {
    name: 'Overpayment returned',
    hint: 'Giving a customer back what they paid beyond their invoices. With their name as the note, it goes on their statement.',
  },
  openingBalance: {
    name: 'Opening balance',
    hint: 'What the company had or owed when its books began in Răboj. Enter each account on its own.',
  },
  oldDebtPaid: {
    name: 'Old debt paid',
    hint: 'Paying a debt from the opening balance. Profit does not change.',
  },
};

export const eventGroups = {
  sales: 'Sales and stock',
  costs: 'Fees and taxes',
  wages: 'Wages',
  money: 'Moving money',
  opening: 'Starting the books',
};
