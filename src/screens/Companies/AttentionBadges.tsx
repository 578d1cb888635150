import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../../components';
import { formatMonth } from '../../domain/dates/format';
import type { Attention } from '../../domain/feed/clients';
import { useLanguage } from '../../hooks/useLanguage';

export function AttentionBadges({ attention }: { attention: Attention }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { unreadPosts, overdueInvoices, documentsToConfirm, monthToClose } = attention;
  const month = monthToClose && formatMonth(monthToClose, language);
  return (
    <Row wrap gap="xs">
      {unreadPosts > 0 && (
        <Badge tone="primary" label={t('feed.clients.unread', { count: unreadPosts })} />
      )}
      {overdueInvoices > 0 && (
        <Badge tone="negative" label={t('feed.clients.overdue', { count: overdueInvoices })} />
      )}
      {documentsToConfirm > 0 && (
        <Badge tone="warning" label={t('feed.clients.toConfirm', { count: documentsToConfirm })} />
      )}
      {!!month && <Badge tone="warning" label={t('feed.clients.attendanceOpen', { month })} />}
    </Row>
  );
}
