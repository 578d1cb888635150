import type { LocalFile } from '../device/Device';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useShareFile } from './useShareFile';

/** The screen that shows each type of file. Each takes `{ title, file }`. */
const VIEWERS: Partial<Record<string, 'Pdf' | 'Picture'>> = {
  'application/pdf': 'Pdf',
  'image/jpeg': 'Picture',
  'image/png': 'Picture',
};

/** Shows a file that is on the phone. One that the app cannot show is offered to other apps. */
export function useOpenFile(): (title: string, file: LocalFile) => void {
  const navigation = useAppNavigation();
  const share = useShareFile();
  return (title, file) => {
    const viewer = VIEWERS[file.mime];
    return viewer ? navigation.navigate(viewer, { title, file }) : share.run(file);
  };
}
