import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../display/ActionSheet';
import { HeaderButton } from './HeaderButton';

type HeaderMenuProps = Pick<ComponentProps<typeof ActionSheet>, 'title' | 'actions'>;

/** The header's dots, and the menu behind them. */
export function HeaderMenu(menu: HeaderMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <HeaderButton
        icon="dots-vertical"
        label={t('common.moreActions')}
        onPress={() => setOpen(true)}
      />
      <ActionSheet {...menu} visible={isOpen} onClose={() => setOpen(false)} />
    </>
  );
}
