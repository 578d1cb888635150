import type { invoicesForm as romanian } from '../ro/invoicesForm';
import type { Translation } from '../Translation';

export const invoicesForm: Translation<typeof romanian> = {
  "title": "New invoice",
  "numberedOnIssue": "numbered when issued",
  "description": "Description",
  "qty": "Quantity",
  "unit": "Unit",
  "unitPrice": "Unit price",
  "vat": "VAT",
  "discount": "Discount",
  "rateNotInForce": "The {{rate}}% rate is not in force on {{date}}. Check the supply date.",
  "zeroVatReason": "Why is there no VAT?",
  "zeroVatChoices": {
    "exempt": "It is exempt from VAT",
    "reverse_charge": "Reverse charge: the buyer owes it"
  },
  "line": "Line {{position}}",
  "unfinished": "Unfinished",
  "addLine": "Add a line",
  "full": "An invoice has at most {{max}} lines",
  "removeLine": "Remove the line",
  "closeLine": "Collapse the line",
  "more": "More details",
  "supplyDateHint": "Only if you supplied before the issue date.",
  "exemptionGroundHint": "For example: art. 292 alin. (1) lit. a) Cod fiscal.",
  "notesHint": "Printed on the invoice: a contract, an order",
  "completeAddress": "Complete the address",
  "hasMistakes": "Some fields are empty or need correcting.",
  "issue": {
    "fiscal": "Issue invoice",
    "proforma": "Issue proforma"
  },
  "question": "Issue the invoice?",
  "effect": "It takes the next number of its series and can no longer be edited.",
  "confirm": "Issue",
  "saveDraft": "Save draft",
  "saveCopy": "Save a copy",
  "anothersDraft": "This draft is someone else’s. You can issue it, or save a copy of your own.",
  "discard": "Delete the draft",
  "discardQuestion": "Delete the draft?"
};
