import type { LocalFile } from '../../device/Device';
import type { Screens } from '../../navigation/types';
import { PdfScreen } from './PdfScreen';

export type PapersRoutes = { Pdf: { title: string; file: LocalFile } };

export const papersScreens: Screens<PapersRoutes> = { Pdf: () => PdfScreen };
