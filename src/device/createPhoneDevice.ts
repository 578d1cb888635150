import { Platform } from 'react-native';
import { getLocales } from 'react-native-localize';
import { AndroidDatePicker } from './AndroidDatePicker';
import { watchConnection } from './connection';
import type { Device, MediaEndpoint } from './Device';
import { files } from './files';
import { HtmlView } from './HtmlView';
import { IosDatePicker } from './IosDatePicker';
import { createMediaStore } from './mediaStore';
import { PdfView } from './PdfView';
import { pickers } from './pickers';
import { printToPdf } from './printing';
import { shareFile, shareText } from './sharing';
import { storage } from './storage';

export function createPhoneDevice(endpoint: MediaEndpoint): Device {
  return {
    languageCode: getLocales()[0].languageCode,
    storage,
    watchConnection,
    pickers,
    files,
    media: createMediaStore(endpoint),
    printToPdf,
    shareFile,
    shareText,
    PdfView,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    HtmlView,
  };
}
