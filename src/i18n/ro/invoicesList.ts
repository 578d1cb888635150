export const invoicesList = {
  "search": "Caută după client sau număr",
  "quick": {
    "all": "Toate",
    "open": "Neîncasate",
    "overdue": "Restante",
    "proformas": "Proforme",
    "drafts": "Ciorne"
  },
  "types": {
    "fiscal": "Fiscale",
    "proforma": "Proforme"
  },
  "status": "Stare",
  "from": "Emise de la",
  "min": "Total minim",
  "max": "Total maxim",
  "empty": "Nicio factură încă",
  "emptyHint": "Alegi clientul și scrii ce ai vândut, iar noi ne ocupăm de număr, de TVA și de PDF.",
  "noMatch": "Nicio factură nu se potrivește.",
  "noCustomer": "Fără client",
  "noNumber": "Fără număr",
  "dueOn": "scadentă pe {{day}}",
  "left": "rest {{amount}}",
  "late_one": "întârziere o zi",
  "late_few": "întârziere {{count}} zile",
  "late_other": "întârziere {{count}} de zile",
  "toCollect_one": "De încasat dintr-o factură",
  "toCollect_few": "De încasat din {{count}} facturi",
  "toCollect_other": "De încasat din {{count}} de facturi"
};
