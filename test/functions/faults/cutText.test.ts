import { csvStatement } from '../../support/bankFiles';
import { receive, supplierXml } from '../../support/efactura';
import { anOwner } from '../../support/people';
import { aStatement } from '../../support/statements';

/** A cut at any even length falls inside an emoji. */
const SMILES = `x${'😀'.repeat(300)}`;

test('a bank row whose text is cut inside an emoji keeps the whole ones', async () => {
  const { rows } = await aStatement(await anOwner(), csvStatement([['2026-03-02', 5, SMILES]]));
  expect(rows[0].text).toMatch(/^x(😀)+$/u);
});

test('an e-Factura whose number is cut inside an emoji is received', async () => {
  const arrival = await receive(await anOwner(), supplierXml({ number: SMILES }));
  expect(arrival.outcome).toBe('added');
});
