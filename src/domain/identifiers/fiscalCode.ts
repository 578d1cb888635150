/** A company's CUI: its digits, without `RO`. */
export type FiscalCode = string;

const WEIGHTS = [7, 5, 3, 2, 1, 7, 5, 3, 2];

/** `ro 18 547 290` and `18547290` are one code. */
export function normaliseFiscalCode(typed: string): FiscalCode {
  return typed.replace(/[\s.-]/g, '').replace(/^(RO)?0*(?=\d)/i, '');
}

/** The digit that completes the first one to nine digits of a code. */
export function fiscalCheckDigit(body: string): number {
  const digits = body.padStart(WEIGHTS.length, '0');
  const sum = WEIGHTS.reduce((total, weight, i) => total + weight * Number(digits[i]), 0);
  return ((sum * 10) % 11) % 10;
}

export function isValidFiscalCode(code: string): boolean {
  return /^[1-9]\d{1,9}$/.test(code) && code.endsWith(String(fiscalCheckDigit(code.slice(0, -1))));
}

/** Only a VAT payer's code takes the country prefix. */
export function formatFiscalCode(code: FiscalCode, vatPayer: boolean): string {
  return vatPayer ? `RO${code}` : code;
}
