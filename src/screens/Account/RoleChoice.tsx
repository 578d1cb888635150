import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, IconTile, ToggleRow } from '../../components';
import { type Role, ROLES } from '../../domain/account/profile';

const ICONS = { entrepreneur: 'storefront-outline', accountant: 'briefcase-outline' } as const;

interface RoleChoiceProps {
  value: Role;
  onChange(role: Role): void;
}

export function RoleChoice({ value, onChange }: RoleChoiceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('account.yourRole')}>
      <Card>
        {ROLES.map(role => {
          const isChosen = role === value;
          const tone = isChosen ? 'primary' : 'neutral';
          return (
            <ToggleRow
              key={role}
              role="radio"
              label={t(`account.roles.${role}`)}
              hint={t(`account.roleHints.${role}`)}
              value={isChosen}
              leading={<IconTile icon={ICONS[role]} tone={tone} size="medium" />}
              trailing={
                <Icon
                  name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
                  size={24}
                  tone={tone}
                />
              }
              onChange={() => onChange(role)}
            />
          );
        })}
      </Card>
    </View>
  );
}
