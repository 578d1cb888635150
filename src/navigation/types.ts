import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AreaRoutes } from './routes';

export type TabRoutes = {
  Dashboard: undefined;
  Feed: undefined;
  Documents: undefined;
  Invoicing: { show: 'overdue' | 'proformas' } | undefined;
  /** Opens the attendance of that month. */
  Hr: { month: string } | undefined;
  Templates: undefined;
};

export type Routes = AreaRoutes & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

export type Navigation = NativeStackNavigationProp<Routes>;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** An area's screens. Each is behind a function, so that its code loads when it first opens. */
export type Screens<Own> = {
  [Name in keyof Own & keyof Routes]: () => ComponentType<ScreenProps<Name>>;
};

export type AuthRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: { email: string };
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<
  AuthRoutes,
  Name
>;
