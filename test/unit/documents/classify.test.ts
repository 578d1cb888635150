import { invoice, suggestFor, tillReceipt } from './papers';

test.each([
  ['purchaseInvoice', 'accounting', invoice()],
  ['tillReceipt', 'accounting', tillReceipt()],
  [
    'cashReceipt',
    'accounting',
    ['CHITANŢĂ nr. 8', 'Am primit de la Ana Rus suma de 90 lei', 'reprezentând factura 12'],
  ],
  [
    'bankStatement',
    'accounting',
    ['Extras de cont', 'Sold inițial 10,00', 'Plată factura 7', 'Sold final 4,00'],
  ],
  [
    'employmentContract',
    'hr',
    [
      'ACT ADIȚIONAL nr. 2',
      'la contractul individual de muncă',
      'Angajatorul și salariatul convin:',
      'salariul de bază crește.',
    ],
  ],
  [
    'employeeCertificate',
    'hr',
    ['ADEVERINȚĂ', 'Se adeverește că Ana Rus este angajată', 'cu contract individual de muncă.'],
  ],
  ['payslip', 'hr', ['STATDESALARII', 'Venit brut 5000 CASS 500 Impozit 270']],
  ['lease', 'company', ['CONTRACT DE COMODAT', 'Comodantul dă spre folosință imobilul.']],
  [
    'contract',
    'company',
    ['CONTRACT DE PRESTĂRI SERVICII', 'Prestatorul emite factura lunar.', 'Forța majoră'],
  ],
  [
    'resolution',
    'company',
    ['Hotărârea nr. 1 a adunării generale', 'Asociații hotărăsc în unanimitate'],
  ],
])('a %s goes under %s', (type, category, lines) => {
  expect(suggestFor(lines)).toMatchObject({ type, category, sure: true });
});

test.each([
  ['accounting', ['Balanța de verificare', 'Furnizori, clienți, capital social']],
  ['accounting', ['DECONT DE CHELTUIELI', 'Bon fiscal 45', 'Factura 3301']],
  ['hr', ['Curriculum vitae', 'Experiență profesională']],
  ['hr', ['FIȘĂ DE INSTRUIRE INDIVIDUALĂ', 'Locul de muncă: atelier']],
  ['hr', ['Notă internă', 'Anunțăm salariații că programul de muncă se scurtează.']],
  ['company', ['ÎMPUTERNICIRE', 'Subscrisa o împuternicește pe Ana Rus în fața ANAF']],
  ['company', ['DECLARAȚIE privind beneficiarii reali', 'Reprezentant legal: Ana Rus']],
])('a paper with no type of its own goes under %s: %j', (category, lines) => {
  expect(suggestFor(lines)).toMatchObject({ category, type: 'other', purchase: null });
});

test.each([
  [
    'employmentDecision',
    [
      'DECIZIA nr. 14',
      'În temeiul Codului muncii încetează',
      'contractul individual de muncă nr. 7',
    ],
  ],
  ['resolution', ['HOTĂRÂREA nr. 2', 'a Adunării Generale, conform', 'actului constitutiv']],
  ['deliveryNote', ['NOTĂ DE RECEPȚIE', 'Factura nr. 204, furnizor Molidul Alb SRL']],
  [
    'contract',
    [
      'CONTRACT DE VÂNZARE',
      'Obiectul contractului: furnizorul vinde cumpărătorului cherestea.',
      'Factura se emite la livrare, cu scadența la 30 de zile.',
    ],
  ],
  ['purchaseInvoice', ['Contract de leasing nr. 44', ...invoice()]],
])('a %s is not taken for a paper that it refers to', (type, lines) => {
  expect(suggestFor(lines).type).toBe(type);
});

test("a supplier with an unusual name does not make the invoice the company's own", () => {
  const lines = invoice({ supplier: ['Furnizor: Obștea Valea Mare', 'CIF: RO31415920'] });

  expect(suggestFor(lines).purchase).toMatchObject({ fiscalCode: '31415920' });
});

test('an invoice for rent is not taken for the lease that it names', () => {
  const lines = [...invoice(), 'Chirie conform contract de închiriere nr. 4'];

  expect(suggestFor(lines).type).toBe('purchaseInvoice');
});

test('an invoice with its cash receipt on the same sheet is still a purchase', () => {
  const lines = [
    ...invoice(),
    'CHITANȚA nr. 5',
    'Am primit de la Atelier Verde suma de 1.210,00 lei',
    'adică o mie două sute zece, reprezentând factura 204',
    'Casier',
  ];

  expect(suggestFor(lines).purchase).toMatchObject({ gross: 121000 });
});

test.each([[[]], [['Listă de cumpărături', 'mere, pere']]])(
  'the suggestion for %j is unsure',
  lines => {
    expect(suggestFor(lines)).toMatchObject({ type: 'other', sure: false, purchase: null });
  },
);

test('a proforma is no purchase, even if it promises an invoice', () => {
  const lines = invoice({ head: ['FACTURĂ PROFORMĂ nr. 9', 'Factura se emite după plată.'] });

  expect(suggestFor(lines)).toMatchObject({ type: 'proforma', purchase: null });
});

test.each([
  ['one under the other', ['Furnizor: S.C. ATELIER VERDE S.R.L.', 'Client: Molidul Alb SRL']],
  ['side by side', ['Cumpărător\tVânzător', 'Molidul Alb SRL\tAtelier Verde SRL']],
  ['under a letterhead', ['Atelier Verde SRL', 'Beneficiar: Molidul Alb SRL']],
  ['as in a letter', ['Atelier Verde SRL', 'Către: Molidul Alb SRL']],
  ['the company and a person', ['Atelier Verde SRL', 'Client: Ana Rus']],
  [
    'under a former name',
    ['Furnizor: Lemn Verde SRL', 'CIF: RO18547290', 'Client: Molidul Alb SRL', 'CIF: RO31415920'],
  ],
])("the company's own invoice is no purchase, with the parties %s", (_, supplier) => {
  expect(suggestFor(invoice({ supplier, buyer: [] }))).toMatchObject({
    type: 'salesInvoice',
    purchase: null,
  });
});
