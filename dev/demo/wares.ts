import type { Line } from '../../src/domain/invoices/lines';
import type { Unit } from '../../src/domain/invoices/units';
import type { VatRate } from '../../src/domain/invoices/vat';
import type { Trade } from './cast';
import type { Dice } from './invented';

type Ware = [description: string, unit: Unit, lei: number, vatRate: VatRate];

const WARES: Record<Trade, Ware[]> = {
  workshop: [
    ['Masă din stejar, 120 cm', 'H87', 1850, 21],
    ['Scaun tapițat din frasin', 'H87', 420, 21],
    ['Montaj și finisare', 'HUR', 125, 21],
    ['Bibliotecă din stejar, la comandă', 'MTR', 1450, 21],
    ['Lambriu din lemn masiv', 'MTK', 310, 21],
    ['Comodă cu patru sertare', 'H87', 2150, 21],
    ['Blat de bar din nuc', 'MTR', 980, 21],
  ],
  shop: [
    ['Telemea de Sibiu', 'KGM', 38.5, 11],
    ['Miere de salcâm, 500 g', 'H87', 27, 11],
    ['Zacuscă de vinete, 300 g', 'H87', 14.9, 11],
    ['Vin alb sec, 0,75 l', 'H87', 32, 21],
    ['Ulei presat la rece', 'LTR', 21.5, 11],
  ],
  studio: [
    ['Identitate vizuală', 'E48', 3200, 0],
    ['Ilustrație', 'H87', 450, 0],
    ['Design de etichetă', 'H87', 900, 0],
    ['Machetare și pregătire pentru tipar', 'HUR', 140, 0],
  ],
};

/** Two or three lines that come to about `lei` before VAT. */
export function linesWorth(lei: number, trade: Trade, dice: Dice): Line[] {
  const wares = WARES[trade];
  const first = dice.between(0, wares.length - 1);
  const chosen = [...wares, ...wares].slice(first, first + dice.between(2, 3));
  return chosen.map(([description, unit, price, vatRate]) => ({
    description,
    unit,
    qty: String(Math.max(1, Math.round(lei / chosen.length / price))),
    unitPrice: String(price),
    discountPercent: dice.between(1, 8) === 1 ? '5' : '0',
    vatRate,
    zeroVatReason: null,
  }));
}
