import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type Menu } from './ActionSheet';
import { IconButton } from './IconButton';

/** The dots beside a main button, and the menu behind them. */
export function MenuButton(menu: Menu): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('common.moreActions')}
        onPress={() => setOpen(true)}
      />
      <ActionSheet {...menu} visible={isOpen} onClose={() => setOpen(false)} />
    </>
  );
}
