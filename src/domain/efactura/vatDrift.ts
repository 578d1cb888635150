import { AppError } from '../errors/AppError';
import type { InvoiceLine } from '../invoices/lines';
import { vatGroupsOf } from '../invoices/totals';
import { type Bani, shareOf } from '../money/bani';

const ONE_LEU: Bani = 100;

/**
 * VAT is rounded on each line, and e-Factura wants each rate's sum less than a leu away from its
 * base times the rate (rule BR-S-09). Only hundreds of lines that all round one way get that far.
 */
export function refuseVatDrift(lines: InvoiceLine[]): void {
  for (const { vatRate, net, vat } of vatGroupsOf(lines)) {
    if (Math.abs(vat - shareOf(net, vatRate, 100)) >= ONE_LEU) {
      throw new AppError('efactura.vatDrift');
    }
  }
}
