import type { LocalFile, Pickers } from '../../../src/device/Device';
import { localFileOf } from './files';

const IMAGES = 'image/jpeg,image/png';
const ACCEPTED = { pdfOrImage: `application/pdf,${IMAGES}`, any: '' };

function chooseFiles(accept: string, multiple: boolean): Promise<LocalFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    accept,
    multiple,
  });
  return new Promise(resolve => {
    function finish(): void {
      resolve(Array.from(input.files ?? [], file => localFileOf(file, file.name)));
      input.remove();
    }
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });
}

export const pickers: Pickers = {
  takePhoto: () => chooseFiles(IMAGES, false),
  pickPhotos: () => chooseFiles(IMAGES, true),
  pickFiles: ({ accept, multiple }) => chooseFiles(ACCEPTED[accept], multiple),
};
