import { type ReactElement, useRef } from 'react';
import { Platform } from 'react-native';
import { Card } from '../layout/Card';
import { Sheet } from '../layout/Sheet';
import type { Action } from '../types';
import { ActionRow } from './ActionRow';

export interface SheetAction extends Action {
  subtitle?: string;
  destructive?: boolean;
  disabled?: boolean;
}

export interface Menu {
  title: string;
  /** A `false` is skipped, so that an action can be listed as `canCancel && { ... }`. */
  actions: readonly (SheetAction | false)[];
}

interface ActionSheetProps extends Menu {
  visible: boolean;
  onClose(): void;
}

/** Keep it mounted while it is hidden: on iOS the chosen action runs once it has closed. */
export function ActionSheet({ visible, title, actions, onClose }: ActionSheetProps): ReactElement {
  const waiting = useRef<SheetAction | null>(null);

  function choose(action: SheetAction): void {
    onClose();
    // iOS refuses to present a picker, a share sheet or another modal while this one is leaving.
    if (Platform.OS === 'ios') {
      waiting.current = action;
    } else {
      action.onPress();
    }
  }

  function runWaiting(): void {
    waiting.current?.onPress();
    waiting.current = null;
  }

  return (
    <Sheet visible={visible} title={title} onClose={onClose} onDismiss={runWaiting}>
      <Card divided>
        {actions
          .filter(action => action !== false)
          .map(action => (
            <ActionRow
              key={action.label}
              title={action.label}
              subtitle={action.subtitle}
              icon={action.icon}
              tone={action.destructive ? 'negative' : 'primary'}
              trailing={null}
              disabled={action.disabled}
              onPress={() => choose(action)}
            />
          ))}
      </Card>
    </Sheet>
  );
}
