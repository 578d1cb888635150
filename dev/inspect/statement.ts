import { readBankFile } from '../../functions/src/statements/reading/readBankFile';
import { baniToLei } from '../../src/domain/money/bani';

/** Every booked row of a bank's CSV, XLSX, MT940 or CAMT.053 file. */
export async function inspect(bytes: Buffer): Promise<object> {
  const { movements } = await readBankFile(bytes);
  return {
    rows: movements.map(({ date, amount, currency, text }) => ({
      date,
      amount: baniToLei(amount),
      currency,
      text,
    })),
  };
}
