import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Column } from './Column';
import { Footer } from './Footer';
import { HeaderBand } from './HeaderBand';
import { KeyboardSafe } from './KeyboardSafe';
import { Page } from './Page';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** `HeaderButton`s. */
  actions?: ReactNode;
  /** Off for a body that fills the screen and scrolls by itself, such as a `PagedList`. */
  scroll?: boolean;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ scroll = true, footer, children, ...header }: ScreenProps): ReactElement {
  const navigation = useNavigation();
  return (
    <KeyboardSafe>
      <HeaderBand {...header} onBack={navigation.canGoBack() ? navigation.goBack : undefined} />
      <Column flex={1} gap="none">
        {scroll ? <Page>{children}</Page> : children}
      </Column>
      <Footer>{footer}</Footer>
    </KeyboardSafe>
  );
}
