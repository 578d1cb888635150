import { readReceived } from '../../functions/src/efactura/readReceived';
import { baniToLei } from '../../src/domain/money/bani';

/** The supplier and the totals of an e-Factura, from its XML or the agency's ZIP. */
export function inspect(bytes: Buffer): object {
  const { supplier, number, date, currency, net, vat, gross } = readReceived(bytes).summary;
  return {
    fiscalCode: supplier.taxId.replace(/\D/g, ''),
    number,
    date,
    currency,
    net: baniToLei(net),
    vat: baniToLei(vat),
    gross: baniToLei(gross),
  };
}
