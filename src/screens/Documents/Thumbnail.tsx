import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { IconTile } from '../../components';
import type { LocalFile } from '../../device/Device';
import type { CompanyDocument } from '../../domain/documents/document';
import { radii, useAppTheme } from '../../theme';

export function thumbnailUri({ thumbnail }: CompanyDocument): string | null {
  return thumbnail && `data:image/jpeg;base64,${thumbnail}`;
}

export function Thumbnail({ uri }: { uri: string | null }): ReactElement {
  const borderColor = useAppTheme().palette.divider;
  return uri ? (
    <Image aria-hidden source={{ uri }} style={[styles.picture, { borderColor }]} />
  ) : (
    <IconTile icon="file-document-outline" size="medium" />
  );
}

export function FileThumbnail({ file }: { file: LocalFile }): ReactElement {
  return <Thumbnail uri={file.mime.startsWith('image/') ? file.uri : null} />;
}

const styles = StyleSheet.create({
  picture: { width: 44, height: 56, borderRadius: radii.sm, borderWidth: 1 },
});
