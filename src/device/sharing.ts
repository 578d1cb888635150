import Share from 'react-native-share';
import type { LocalFile } from './Device';
import { absoluteUri } from './paths';

export async function shareFile(file: LocalFile): Promise<void> {
  await Share.open({ url: absoluteUri(file.uri), type: file.mime, failOnCancel: false });
}

export async function shareText(text: string): Promise<void> {
  await Share.open({ message: text, failOnCancel: false });
}
