import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type Menu } from '../display/ActionSheet';
import { HeaderButton } from './HeaderButton';

interface HeaderMenuProps extends Menu {
  disabled?: boolean;
}

/** The header's dots, and the menu behind them. */
export function HeaderMenu({ disabled, ...menu }: HeaderMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <HeaderButton
        icon="dots-vertical"
        label={t('common.moreActions')}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      <ActionSheet {...menu} visible={isOpen} onClose={() => setOpen(false)} />
    </>
  );
}
