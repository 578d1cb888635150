import { type ReactElement, useState } from 'react';
import { Row } from '../layout/Row';
import { ActionRow, type ActionRowProps } from './ActionRow';
import { ActionSheet, type Menu } from './ActionSheet';
import { Icon } from './Icon';

interface MenuRowProps extends Omit<ActionRowProps, 'onPress'> {
  menu: Menu;
}

/** A row of a `divided` card that opens a menu, unless the menu has nothing to offer. */
export function MenuRow({ menu, trailing, ...row }: MenuRowProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const hasActions = menu.actions.some(Boolean);
  return (
    <>
      <ActionRow
        {...row}
        trailing={
          <Row gap="xs">
            {trailing}
            {hasActions && <Icon name="dots-vertical" />}
          </Row>
        }
        onPress={hasActions ? () => setOpen(true) : undefined}
      />
      <ActionSheet {...menu} visible={isOpen} onClose={() => setOpen(false)} />
    </>
  );
}
