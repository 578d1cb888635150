import type { Screens } from '../../navigation/types';
import { FirmScreen } from './FirmScreen';
import { JoinScreen } from './JoinScreen';
import { MembersScreen } from './MembersScreen';
import { NewFirmScreen } from './NewFirmScreen';

export type FirmsRoutes = {
  Firm: undefined;
  Join: undefined;
  Members: undefined;
  NewFirm: undefined;
};

export const firmsScreens: Screens<FirmsRoutes> = {
  Firm: () => FirmScreen,
  Join: () => JoinScreen,
  Members: () => MembersScreen,
  NewFirm: () => NewFirmScreen,
};
