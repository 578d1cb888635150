import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { EmployeeChoices } from '../../Hr/EmployeeChoices';

export function RecipientScreen({ route, navigation }: ScreenProps<'Recipient'>): ReactElement {
  const { template } = route.params;
  const { t } = useTranslation();
  return (
    <Screen title={t('hr.pick')} subtitle={template.title} scroll={false}>
      <EmployeeChoices
        onPick={({ id, name }) =>
          navigation.navigate('Generate', { template, employee: { id, name } })
        }
      />
    </Screen>
  );
}
