import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionRow,
  ActionSheet,
  Avatar,
  Badge,
  Icon,
  Row,
  type SheetAction,
} from '../../components';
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
  const [isMenuOpen, setMenuOpen] = useState(false);
  const hasMenu = actions.some(Boolean);
  const name = person.displayName;
  return (
    <>
      <ActionRow
        leading={<Avatar name={name} size="small" />}
        title={isSelf ? t('firms.you', { name }) : name}
        subtitle={person.email}
        trailing={
          <Row gap="xs">
            {!!badge && <Badge label={badge} tone="primary" />}
            {hasMenu && <Icon name="dots-vertical" />}
          </Row>
        }
        onPress={hasMenu ? () => setMenuOpen(true) : undefined}
      />
      <ActionSheet
        visible={isMenuOpen}
        title={name}
        actions={actions}
        onClose={() => setMenuOpen(false)}
      />
    </>
  );
}
