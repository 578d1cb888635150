import type { Screens } from '../../navigation/types';
import { AuditScreen } from './AuditScreen';
import { DeletionScreen } from './DeletionScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsRoutes = {
  Settings: undefined;
  Audit: undefined;
  Deletion: undefined;
};

export const settingsScreens: Screens<SettingsRoutes> = {
  Settings: () => SettingsScreen,
  Audit: () => AuditScreen,
  Deletion: () => DeletionScreen,
};
