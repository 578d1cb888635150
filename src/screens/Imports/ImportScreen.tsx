import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, useToast } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import type { PreviewRow } from '../../domain/imports/list';
import type { SentFile } from '../../domain/imports/sentFile';
import { useCall } from '../../hooks/useCall';
import { usePickFile } from '../../hooks/usePickFile';
import type { ScreenProps } from '../../navigation/types';
import { Instructions } from './Instructions';
import { RowsPreview } from './RowsPreview';

export function ImportScreen({ route, navigation }: ScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation();
  const { list } = route.params;
  const company = useCompany();
  const toast = useToast();
  const picker = usePickFile();
  const preview = useCall('imports', 'preview');
  const add = useCall('imports', list);
  const [read, setRead] = useState<{ file: SentFile; rows: PreviewRow[] } | null>(null);
  const count = read?.rows.filter(({ verdict }) => verdict === 'new').length ?? 0;

  function finish({ added }: { added: number }): void {
    toast.success(t(`imports.${list}.added`, { count: added }));
    navigation.goBack();
  }

  return (
    <Screen
      title={t(`imports.${list}.title`)}
      subtitle={read?.file.name ?? company.name}
      scroll={!read}
      footer={
        <>
          {read && count > 0 && (
            <Button
              label={t(`imports.${list}.add`, { count })}
              busy={add.busy}
              onPress={() => add.run({ file: read.file }, finish)}
            />
          )}
          <Button
            variant={count > 0 ? 'text' : 'primary'}
            label={t(read ? 'imports.pickAnother' : 'imports.pick')}
            busy={picker.busy || preview.busy}
            disabled={add.busy}
            onPress={() =>
              picker.pick(file => preview.run({ list, file }, rows => setRead({ file, rows })))
            }
          />
        </>
      }
    >
      {read ? <RowsPreview rows={read.rows} /> : <Instructions list={list} />}
    </Screen>
  );
}
