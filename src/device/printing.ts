import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import type { LocalFile, PrintJob } from './Device';
import { moveToDownloads } from './files';

// In points. expo-print's own default is US Letter.
const A4 = { short: 595, long: 842 };
const MARGIN = 40;

export async function printToPdf({ html, fileName, landscape }: PrintJob): Promise<LocalFile> {
  const { uri } = await printToFileAsync({
    width: landscape ? A4.long : A4.short,
    height: landscape ? A4.short : A4.long,
    // Android takes its margins from the page's CSS, and iOS from the option.
    html: Platform.OS === 'android' ? `${html}<style>@page { margin: ${MARGIN}pt; }</style>` : html,
    margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
    // Android would scale the print by the phone's text size.
    textZoom: 100,
  });
  return moveToDownloads({ uri, name: fileName, mime: 'application/pdf' });
}
