import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { bankStatementsSource } from '../../api/statements';
import { Button, ListCard, PagedList, Screen, useToast } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import type { SentFile } from '../../domain/imports/sentFile';
import { periodOf, waitingCount } from '../../domain/statements/statement';
import { useCall } from '../../hooks/useCall';
import { useLiveList } from '../../hooks/useLiveList';
import { usePickFile } from '../../hooks/usePickFile';
import type { ScreenProps } from '../../navigation/types';

export function StatementsScreen({ navigation }: ScreenProps<'Statements'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const company = useCompany();
  const statements = useLiveList(bankStatementsSource(company.id));
  const picker = usePickFile();
  const add = useCall('statements', 'add');

  function send(file: SentFile): Promise<void> {
    return add.run({ file }, ({ id, isNew }) => {
      if (!isNew) {
        toast.info(t('statements.nothingNew'));
      }
      navigation.navigate('Statement', { id });
    });
  }

  return (
    <Screen
      title={t('statements.title')}
      subtitle={company.name}
      scroll={false}
      footer={
        <Button
          icon="file-import-outline"
          label={t('statements.add')}
          busy={picker.busy || add.busy}
          onPress={() => picker.pick(send)}
        />
      }
    >
      <PagedList
        list={statements}
        renderItem={statement => (
          <ListCard
            title={periodOf(statement)}
            subtitle={statement.fileName}
            badge={
              statement.isWaiting
                ? {
                    tone: 'warning',
                    label: t('statements.toConfirm', { rows: waitingCount(statement) }),
                  }
                : { tone: 'positive', label: t('statements.nothingWaits') }
            }
            onPress={() => navigation.navigate('Statement', { id: statement.id })}
          />
        )}
        empty={{
          icon: 'bank-outline',
          title: t('statements.emptyTitle'),
          message: t('statements.empty'),
        }}
      />
    </Screen>
  );
}
