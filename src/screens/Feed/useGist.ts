import { useTranslation } from 'react-i18next';
import { formatMonth } from '../../domain/dates/format';
import type { FeedEvent } from '../../domain/feed/event';
import { withNames } from '../../domain/feed/mentions';
import type { Gist } from '../../domain/feed/post';
import { formatLei } from '../../domain/money/bani';
import { dotted } from '../../domain/text/dotted';
import { useLanguage } from '../../hooks/useLanguage';
import { useMoment } from '../../hooks/useMoment';
import type { IconName, Tone } from '../../theme';

const LOOKS: Record<FeedEvent['name'], { icon: IconName; tone: Tone }> = {
  attendanceClosed: { icon: 'calendar-check-outline', tone: 'primary' },
  attendanceReopened: { icon: 'calendar-refresh-outline', tone: 'warning' },
  documentUploaded: { icon: 'file-upload-outline', tone: 'info' },
  invoiceCancelled: { icon: 'file-cancel-outline', tone: 'neutral' },
  invoiceIssued: { icon: 'receipt-text-outline', tone: 'info' },
  payrollClosed: { icon: 'account-cash-outline', tone: 'primary' },
  payrollReopened: { icon: 'account-cash-outline', tone: 'warning' },
  proformaIssued: { icon: 'file-document-outline', tone: 'special' },
  receiptRecorded: { icon: 'cash-check', tone: 'positive' },
  receiptReversed: { icon: 'cash-refund', tone: 'warning' },
  statementBooked: { icon: 'bank-check', tone: 'primary' },
  stornoIssued: { icon: 'file-undo-outline', tone: 'warning' },
};

interface Told {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  moment: string;
}

/** A message or an event in two short lines, in the reader's language. */
export function useGist(post: Gist, nameOf: (userId: string) => string): Told {
  const { t } = useTranslation();
  const language = useLanguage();
  const moment = useMoment(post.createdAt);
  if ('text' in post) {
    return {
      icon: 'message-text-outline',
      tone: 'primary',
      title: nameOf(post.authorId),
      detail: withNames(post.text, nameOf) || t('feed.attachment'),
      moment,
    };
  }
  const { name, subject, label, amount } = post.event;
  return {
    ...LOOKS[name],
    title: dotted(t(`feed.events.${name}`), amount !== null && formatLei(amount)),
    detail: label || formatMonth(subject.id, language),
    moment,
  };
}
