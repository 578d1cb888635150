import { readBankFile } from '../../../functions/src/statements/reading/readBankFile';
import { textFile } from '../../support/bankFiles';

test('a CAMT.053 file gives its booked entries and its closing balance', async () => {
  const money = '<Amt Ccy="RON">45.10</Amt><CdtDbtInd>DBIT</CdtDbtInd>';
  const entry = status => `<Ntry>${money}<Sts><Cd>${status}</Cd></Sts>
    <BookgDt><Dt>2026-03-02</Dt></BookgDt>
    <NtryDtls><TxDtls><RltdPties><Cdtr><Nm>Pop &amp; Fiii</Nm></Cdtr></RltdPties></TxDtls></NtryDtls></Ntry>`;
  const xml = `<Document><BkToCstmrStmt><Stmt>
    <Bal><Tp><CdOrPrtry><Cd>CLBD</Cd></CdOrPrtry></Tp>${money}<Dt><Dt>2026-03-31</Dt></Dt></Bal>
    ${entry('BOOK')}${entry('PDNG')}</Stmt></BkToCstmrStmt></Document>`;

  expect(await readBankFile(textFile(xml))).toMatchObject({
    movements: [{ date: '2026-03-02', amount: -45_10, partyName: 'Pop & Fiii' }],
    closings: [{ date: '2026-03-31', amount: -45_10 }],
  });
});
