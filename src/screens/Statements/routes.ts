import type { Screens } from '../../navigation/types';
import { StatementScreen } from './StatementScreen';
import { StatementsScreen } from './StatementsScreen';

export type StatementsRoutes = {
  Statements: undefined;
  Statement: { id: string };
};

export const statementsScreens: Screens<StatementsRoutes> = {
  Statements: () => StatementsScreen,
  Statement: () => StatementScreen,
};
