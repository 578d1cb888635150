import type { LocalFile } from '../../device/Device';
import type { Screens } from '../../navigation/types';
import { DocumentScreen } from './DocumentScreen';
import { PictureScreen } from './PictureScreen';
import { ToConfirmScreen } from './ToConfirmScreen';

export type DocumentsRoutes = {
  Document: { id: string };
  DocumentsToConfirm: undefined;
  Picture: { title: string; file: LocalFile };
};

export const documentsScreens: Screens<DocumentsRoutes> = {
  Document: () => DocumentScreen,
  DocumentsToConfirm: () => ToConfirmScreen,
  Picture: () => PictureScreen,
};
