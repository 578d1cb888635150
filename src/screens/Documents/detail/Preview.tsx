import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Badge, Card, Column, IconTile } from '../../../components';
import { useDevice } from '../../../context/ServicesContext';
import type { CompanyDocument } from '../../../domain/documents/document';
import { useStoredFile } from '../../../hooks/useStoredFile';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { spacing, useAppTheme } from '../../../theme';
import { ReceivedGlimpse } from '../../Efactura/ReceivedGlimpse';
import { thumbnailUri } from '../Thumbnail';
import { useLocalCopy } from './useLocalCopy';

interface PreviewProps {
  document: CompanyDocument;
  height: number;
}

/** A glimpse of the file, which opens on the whole screen when pressed. */
export function Preview({ document, height }: PreviewProps): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useAppTheme().palette.tones.neutral.tint;
  const stored = useStoredFile();
  const navigation = useAppNavigation();
  const efactura = document.suggestion?.efactura;
  const open = (): unknown =>
    efactura
      ? navigation.navigate('ReceivedInvoice', { fileId: document.fileId })
      : stored.open(document);
  return (
    <Card divided label={t('documents.viewer.open')} onPress={open}>
      <View style={[styles.frame, { height, backgroundColor }]}>
        {efactura ? <ReceivedGlimpse summary={efactura} /> : <Glimpse document={document} />}
        <View style={styles.corner}>
          <Badge
            tone="primary"
            icon="arrow-expand"
            label={t(stored.busy ? 'common.loading' : 'documents.viewer.openShort')}
          />
        </View>
      </View>
    </Card>
  );
}

/** Chooses by the file's type. The thumbnail stands in until the file is on the phone. */
function Glimpse({ document }: { document: CompanyDocument }): ReactElement {
  const { PdfView } = useDevice();
  const copy = useLocalCopy(document);
  const [hasFailed, setFailed] = useState(false);

  if (copy && document.mime === 'application/pdf' && !hasFailed) {
    return <PdfView uri={copy} onError={() => setFailed(true)} />;
  }
  const uri = copy && document.mime.startsWith('image/') ? copy : thumbnailUri(document);
  return uri ? (
    <Image source={{ uri }} resizeMode="contain" style={styles.picture} />
  ) : (
    <Column flex={1} align="center" justify="center">
      <IconTile icon="file-document-outline" tone="neutral" size="large" />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none', overflow: 'hidden' },
  picture: { flex: 1 },
  corner: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
