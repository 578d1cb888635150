import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Badge, MenuRow, type SheetAction } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import type { Teammate } from '../../domain/firms/team';

interface PersonRowProps {
  person: Teammate;
  badge?: string | false;
  /** With any of these, the row opens a menu. */
  actions?: (SheetAction | false)[];
}

export function PersonRow({ person, badge, actions = [] }: PersonRowProps): ReactElement {
  const { t } = useTranslation();
  const isSelf = useProfile().id === person.id;
  const name = person.displayName;
  return (
    <MenuRow
      leading={<Avatar name={name} size="small" />}
      title={isSelf ? t('firms.you', { name }) : name}
      subtitle={person.email}
      trailing={!!badge && <Badge label={badge} tone="primary" />}
      menu={{ title: name, actions }}
    />
  );
}
