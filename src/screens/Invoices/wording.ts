import type { TFunction } from 'i18next';
import type { BadgeProps } from '../../components';
import type { Day } from '../../domain/dates/days';
import type { Invoice, InvoiceStatus } from '../../domain/invoices/invoice';
import type { Line } from '../../domain/invoices/lines';
import { isOverdue } from '../../domain/invoices/state';
import { formatDecimal } from '../../domain/money/decimals';
import { dotted } from '../../domain/text/dotted';
import type { Tone } from '../../theme';

type Standing = InvoiceStatus | 'overdue' | 'proforma' | 'storno';

const TONES: Record<Standing, Tone> = {
  issued: 'info',
  partially_paid: 'warning',
  paid: 'positive',
  overdue: 'negative',
  proforma: 'special',
  storno: 'neutral',
  credited: 'neutral',
  converted: 'neutral',
  cancelled: 'neutral',
};

export function kindOf({
  type,
  stornoOf,
  isOpening,
}: Invoice): Invoice['type'] | 'storno' | 'opening' {
  if (stornoOf) {
    return 'storno';
  }
  return isOpening ? 'opening' : type;
}

function standingOf(invoice: Invoice, today: Day): Standing {
  const kind = kindOf(invoice);
  if (invoice.status === 'issued' && (kind === 'proforma' || kind === 'storno')) {
    return kind;
  }
  return isOverdue(invoice, today) ? 'overdue' : invoice.status;
}

export function badgeOf(t: TFunction, invoice: Invoice, today: Day): BadgeProps {
  const standing = standingOf(invoice, today);
  return { label: t(`invoices.status.${standing}`), tone: TONES[standing] };
}

/** `4 buc. × 1.850,00 lei · TVA 21%` */
export function describeLine(t: TFunction, line: Line): string {
  const { qty, unit, unitPrice, discountPercent, vatRate, zeroVatReason } = line;
  return dotted(
    `${formatDecimal(qty)} ${t(`invoices.units.${unit}`)} × ${formatDecimal(unitPrice, 2)}\u00a0lei`,
    Number(discountPercent) > 0 &&
      t('invoices.discountOf', { percent: formatDecimal(discountPercent) }),
    vatRate > 0 && t('invoices.vatAt', { rate: vatRate }),
    zeroVatReason && t(`invoices.zeroVat.${zeroVatReason}`),
  );
}
