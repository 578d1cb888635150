import type { ReactElement, ReactNode } from 'react';
import { Column, Logo } from '../components';

/** Continues the launch screen until there is something to show. */
export function Splash({ children }: { children?: ReactNode }): ReactElement {
  return (
    <Column flex={1} align="center" justify="center">
      {children || <Logo size={96} />}
    </Column>
  );
}
