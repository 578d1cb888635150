import type { Screens } from '../../navigation/types';
import { FirmScreen } from './FirmScreen';
import { JoinScreen } from './JoinScreen';
import { MembersScreen } from './MembersScreen';

export type FirmsRoutes = {
  Firm: undefined;
  Join: undefined;
  Members: undefined;
};

export const firmsScreens: Screens<FirmsRoutes> = {
  Firm: () => FirmScreen,
  Join: () => JoinScreen,
  Members: () => MembersScreen,
};
