import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../context/ProfileContext';
import type { Firm } from '../../domain/firms/firm';
import { isAdmin, isLastAdmin, type Teammate } from '../../domain/firms/team';
import { useCall } from '../../hooks/useCall';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PersonRow } from './PersonRow';
import { useAskedAction } from './useAskedAction';

interface AccountantRowProps {
  person: Teammate;
  firm: Firm;
  onChange(): void;
}

export function AccountantRow({ person, firm, onChange }: AccountantRowProps): ReactElement {
  const { id: userId, displayName } = person;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const ownId = useProfile().id;
  const asked = useAskedAction();
  const setAdmin = useCall('firms', 'setAdmin');
  const remove = useCall('firms', 'removeAccountant');
  const runsFirm = isAdmin(userId, firm);
  const mayManage = isAdmin(ownId, firm);

  const actions = [
    mayManage &&
      asked(runsFirm ? 'unmakeAdmin' : 'makeAdmin', displayName, () =>
        setAdmin.run({ userId, isAdmin: !runsFirm }, onChange),
      ),
    userId === ownId
      ? asked('leaveFirm', firm.name, () => remove.run({ userId }, () => navigation.goBack()))
      : mayManage && asked('removeAccountant', displayName, () => remove.run({ userId }, onChange)),
  ];
  return (
    <PersonRow
      person={person}
      badge={runsFirm && t('firms.admin')}
      actions={isLastAdmin(userId, firm) ? [] : actions}
    />
  );
}
