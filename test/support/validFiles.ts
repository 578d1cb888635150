import { inventedFiscalCode } from '../../dev/demo/invented';
import { inventedCnp } from '../../dev/demo/inventedCnp';
import { textPdf } from '../../dev/demo/textPdf';
import { csvStatement, mt940Of, OWN_IBAN } from './bankFiles';

export const BANK_TABLES = [
  csvStatement([
    ['2026-03-02', 238, 'GOR 1'],
    ['2026-03-03', -15, 'Comision'],
  ]).toString(),
  [
    'Extras de cont;Moneda: RON',
    'Data;Detalii;Debit;Credit;Sold',
    '02.03.2026;"Plată; factura 7";1.250,00;;8.750,00',
    ';Beneficiar: Pop SRL;;;',
    '3 martie 2026;Încasare;;(45,10);8.704,90',
  ].join('\n'),
];

export const MT940 = mt940Of(
  ':61:2603020302C238,00NTRFNONREF',
  `:86:000+20GOR 1+32Pop SRL+31${OWN_IBAN}`,
  ':61:260303D15,NCHG',
  ':86:Comision',
).toString();

const MONEY = '<Amt Ccy="RON">45.10</Amt><CdtDbtInd>DBIT</CdtDbtInd>';

export const CAMT = `<Document><BkToCstmrStmt><Stmt><Acct><Id><IBAN>${OWN_IBAN}</IBAN></Id></Acct>
<Bal><Tp><CdOrPrtry><Cd>CLBD</Cd></CdOrPrtry></Tp>${MONEY}<Dt><Dt>2026-03-31</Dt></Dt></Bal>
<Ntry>${MONEY}<Sts>BOOK</Sts><BookgDt><Dt>2026-03-02</Dt></BookgDt>
<AddtlNtryInf>Factura 7</AddtlNtryInf></Ntry></Stmt></BkToCstmrStmt></Document>`;

export const CUSTOMERS = [
  'Denumire;CUI;Adresă;Localitate;Județ;IBAN;E-mail',
  `Pop SRL;RO${inventedFiscalCode(1)};Str. Morii 1;Arad;AR;${OWN_IBAN};pop@raboj.test`,
  'Ion Rusu;;Str. Lungă 2;Sector 3;București;;',
].join('\n');

export const EMPLOYEES = [
  'Nume;CNP;Funcție;Data angajării;Salariu brut;Ore pe zi;Ultima zi',
  `Barbu Andrei;${inventedCnp('male', '1980-05-06')};Tâmplar;08.01.2024;4.600,00;8 ore;2027-03-10`,
].join('\n');

/** One character a byte. The pictures are only their headers, which is all that an upload checks. */
export const UPLOADS = [
  textPdf(['Contract']).toString('latin1'),
  '\xff\xd8\xff\xe0\x00\x06JFIF\xff\xc0\x00\x11\x08\x03\x00\x04\x00',
  '\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR\x00\x00\x04\x00\x00\x00\x03\x00',
];

export const TEMPLATE = `<h1 style="text-align:center">Adeverință {{ document.number }}</h1>
<ol start="2"><li>{{employee.<b>name</b>}} &amp; {{Motivul}}</li></ol>
<p onclick="run()"><a href="javascript:run()">Vezi</a><img src=x onerror=run()></p><script>run()</script>`;
