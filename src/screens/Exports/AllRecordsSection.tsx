import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, Button, Card, Notice, Section, Text } from '../../components';
import { formatSize, type StoredFile } from '../../domain/documents/files';
import { dotted } from '../../domain/text/dotted';
import { useStoredFile } from '../../hooks/useStoredFile';
import { useExportParts } from './useExportParts';

export function AllRecordsSection(): ReactElement {
  const { t } = useTranslation();
  const { parts, isComplete, busy, prepare } = useExportParts();
  const next = { number: parts.length + 1 };
  return (
    <Section title={t('exports.all.title')}>
      <Card gap="md">
        <Text variant="detail" muted>
          {t('exports.all.contents')}
        </Text>
        {busy && <Notice message={t('exports.all.working', next)} />}
        {isComplete ? (
          <Notice tone="positive" message={t('exports.all.done')} />
        ) : (
          <Button
            variant="tonal"
            icon="database-export-outline"
            label={parts.length > 0 ? t('exports.all.resume', next) : t('exports.all.prepare')}
            busy={busy}
            onPress={prepare}
          />
        )}
      </Card>
      {parts.length > 0 && (
        <Card divided>
          {parts.map((file, index) => (
            <PartRow key={file.fileId} number={index + 1} file={file} />
          ))}
        </Card>
      )}
    </Section>
  );
}

function PartRow({ number, file }: { number: number; file: StoredFile }): ReactElement {
  const { t } = useTranslation();
  const { busy, share } = useStoredFile();
  return (
    <ActionRow
      icon="folder-zip-outline"
      title={t('exports.all.part', { number })}
      subtitle={dotted(formatSize(file.sizeBytes), t(busy ? 'common.loading' : 'exports.share'))}
      disabled={busy}
      onPress={() => share(file)}
    />
  );
}
