import { readDocument } from '../../functions/src/documents/reading/readDocument';
import { type Bani, baniToLei } from '../../src/domain/money/bani';

const UPLOADER = { name: 'Atelier Verde SRL', fiscalCode: '18547290' };

export async function inspect(bytes: Buffer): Promise<object> {
  const { text, pageCount, suggestion } = await readDocument(bytes, UPLOADER);
  const { purchase } = suggestion;
  return {
    ...suggestion,
    purchase: purchase && { ...purchase, vat: inLei(purchase.vat), gross: inLei(purchase.gross) },
    pageCount,
    text,
  };
}

function inLei(amount: Bani | null): string | null {
  return amount === null ? null : baniToLei(amount);
}
