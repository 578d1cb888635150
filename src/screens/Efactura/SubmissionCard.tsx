import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, Card } from '../../components';
import { useDevice } from '../../context/ServicesContext';
import { dayInBucharest } from '../../domain/dates/bucharest';
import { formatDay } from '../../domain/dates/format';
import { deadlineOf } from '../../domain/efactura/submission';
import type { SentFile } from '../../domain/imports/sentFile';
import type { Invoice } from '../../domain/invoices/invoice';
import { dotted } from '../../domain/text/dotted';
import { useCall } from '../../hooks/useCall';
import { useTask } from '../../hooks/useTask';
import { useToday } from '../../hooks/useToday';
import { useMarkSubmitted } from './useMarkSubmitted';
import { urgencyOf } from './wording';

/** Where an invoice stands with e-Factura, and its XML. */
export function SubmissionCard({ invoice }: { invoice: Invoice }): ReactElement {
  return (
    <Card divided>
      <StatusRow invoice={invoice} />
      <ShareRow invoiceId={invoice.id} />
      <MarkRow invoice={invoice} />
    </Card>
  );
}

function StatusRow({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const deadline = deadlineOf(invoice);
  const { label, tone } = urgencyOf(t, deadline, useToday());
  return invoice.submittedAt === null ? (
    <ActionRow
      icon="cloud-upload-outline"
      tone={tone}
      title={t('efactura.out.waiting')}
      subtitle={dotted(label, formatDay(deadline))}
    />
  ) : (
    <ActionRow
      icon="cloud-check-outline"
      tone="positive"
      title={t('efactura.out.submitted')}
      subtitle={t('efactura.out.markedOn', {
        date: formatDay(dayInBucharest(invoice.submittedAt)),
      })}
    />
  );
}

function ShareRow({ invoiceId }: { invoiceId: string }): ReactElement {
  const { t } = useTranslation();
  const { files, shareFile } = useDevice();
  const xml = useCall('efactura', 'xml');
  const sharing = useTask();
  const share = (file: SentFile): Promise<void> =>
    sharing.run(async () =>
      shareFile(await files.writeBase64({ ...file, mime: 'application/xml' })),
    );
  return (
    <ActionRow
      icon="file-xml-box"
      title={t('efactura.out.share')}
      subtitle={t(xml.busy ? 'common.loading' : 'efactura.out.shareHint')}
      disabled={xml.busy}
      onPress={() => xml.run({ invoiceId }, share)}
    />
  );
}

function MarkRow({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const mark = useMarkSubmitted();
  const unmark = useCall('efactura', 'unmarkSubmitted');
  return invoice.submittedAt === null ? (
    <ActionRow
      icon="check"
      title={t('efactura.out.mark', { count: 1 })}
      disabled={mark.busy}
      onPress={() => mark.ask([invoice.id])}
    />
  ) : (
    <ActionRow
      icon="undo"
      tone="neutral"
      title={t('efactura.out.unmark')}
      subtitle={t('efactura.out.unmarkHint')}
      disabled={unmark.busy}
      onPress={() => unmark.run({ invoiceId: invoice.id })}
    />
  );
}
