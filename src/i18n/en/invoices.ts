import { UNIT_SYMBOLS } from '../../domain/invoices/units';
import type { invoices as romanian } from '../ro/invoices';
import type { Translation } from '../Translation';
import { invoicesForm } from './invoicesForm';
import { invoicesList } from './invoicesList';

export { invoicesErrors } from './invoicesErrors';

export const invoices: Translation<typeof romanian> = {
"parts": {
    "customers": "Customers",
    "invoices": "Invoices",
    "receipts": "Receipts"
  },
  "kinds": {
    "fiscal": "Fiscal invoice",
    "proforma": "Proforma",
    "storno": "Storno invoice",
    "opening": "Earlier invoice"
  },
  "status": {
    "draft": "Draft",
    "issued": "Issued",
    "open": "Unpaid",
    "overdue": "Overdue",
    "partially_paid": "Partly paid",
    "paid": "Paid",
    "credited": "Credited",
    "converted": "Converted",
    "cancelled": "Cancelled",
    "proforma": "Proforma",
    "storno": "Storno"
  },
  "type": "Document type",
  "series": "Series",
  "issueDate": "Issue date",
  "dueDate": "Due date",
  "supplyDate": "Supply date",
  "sentOn": "Sent on",
  "verifiedOn": "Verified on",
  "lines": "Products and services",
  "withoutVat": "before VAT",
  "discountOf": "{{percent}}% off",
  "vatAt": "VAT {{rate}}%",
  "zeroVat": {
    "exempt": "VAT exempt",
    "reverse_charge": "reverse charge"
  },
  "exemptionGround": "Ground of the VAT exemption",
  "notes": "Notes",
  "netTotal": "Total before VAT",
  "vatTotal": "Total VAT",
  "grossTotal": "Total due",
  "paid": "Collected",
  "credited": "Credited",
  "balance": "Left to collect",
  "refundDue": "Owed to the customer",
  "issued": "You issued {{number}}.",
  "pdf": "PDF",
  "duplicate": "Duplicate",
  "duplicateHint": "A new document with the same customer and lines",
  "steps": {
    "convert": "Issue the invoice",
    "payment": "Record a receipt",
    "refund": "Refund"
  },
  "links": {
    "proforma": "The proforma it came from",
    "invoice": "The invoice issued from this proforma",
    "original": "Corrects invoice {{number}}",
    "storno": "Storno {{number}}"
  },
  "convert": {
    "title": "Invoice for {{number}}",
    "isPaid": "I have already been paid"
  },
  "markSent": {
    "label": "Mark as sent",
    "question": "Did you send {{number}} to the customer?",
    "effect": "Once sent, a fiscal invoice can be corrected only with a storno."
  },
  "cancel": {
    "label": "Cancel the document",
    "question": "Cancel {{number}}?",
    "effect": "It stays in the list, with its number, but counts in no total. This cannot be undone."
  },
  "storno": {
    "label": "Issue a storno",
    "hint": "Take back all of the invoice or a part of it",
    "title": "Storno of {{number}}",
    "intro": "The storno is dated today and first lowers what is left to collect. Anything paid beyond that is owed to the customer.",
    "lines": "What to take back",
    "clear": "Clear quantities",
    "reason": "Reason (optional)",
    "total": "Total credited",
    "issue": "Issue the storno",
    "question": "Issue the storno?"
  },
  "opening": {
    "add": "Add an earlier unpaid invoice",
    "intro": "For an invoice issued before you used Răboj. It counts as a receivable and is collected like any other, but adds nothing to income or VAT.",
    "number": "Number",
    "amountHint": "With VAT, less what you have already collected.",
    "added": "You added {{number}}."
  },
  "verify": {
    "label": "Verify",
    "hint": "The customer, the totals and the number",
    "passed": "No mistakes found",
    "flagged": "Problems found",
    "checks": {
      "customer": "Customer",
      "totals": "Totals",
      "number": "Number"
    },
    "findings": {
      "active": "The fiscal code is valid, and the register lists the company as active.",
      "inactive": "The register lists the company as inactive.",
      "unknown": "The fiscal code is valid, but the company’s status could not be checked: our data lacks it.",
      "private": "A private person, with no fiscal code to check.",
      "invalidCode": "The fiscal code has a wrong check digit.",
      "right": "They match the invoice’s lines.",
      "wrong": "They differ from those worked out from the lines.",
      "unique": "No other document has it.",
      "duplicate": "Another document has it too."
    }
  },
  "attention": {
    "overdue_one": "Invoice overdue by a day",
    "overdue_other": "Invoice overdue by {{count}} days",
    "manyOverdue_one": "One overdue invoice",
    "manyOverdue_other": "{{count}} overdue invoices",
    "toCollect": "{{amount}} to collect",
    "proforma": "Issue the invoice for {{number}}",
    "manyProformas": "Several proformas await their invoice"
  },
 units: { ...UNIT_SYMBOLS,
  "H87": "pcs",
  "HUR": "hrs",
  "DAY": "days",
  "MON": "mos",
  "ANN": "yrs",
  "E48": "svc",
  "XBX": "box",
  "XPK": "pack"
},
 list: invoicesList,
 form: invoicesForm,
  audit: {
    addOpening: 'Added an earlier unpaid invoice',
    cancel: 'Cancelled the invoice',
    convert: 'Converted a proforma to an invoice',
    issue: 'Issued the invoice',
    markSent: 'Marked the invoice as sent',
    storno: 'Issued the storno',
    verify: 'Verified the invoice',
  },
};
