import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompany } from '../../context/CompanyContext';
import { mayNameOwner, mayRemove, type Standing, type Teammate } from '../../domain/firms/team';
import { useCall } from '../../hooks/useCall';
import { PersonRow } from './PersonRow';
import { useAskedAction } from './useAskedAction';

interface MemberRowProps {
  person: Teammate;
  standing: Standing;
}

export function MemberRow({ person, standing }: MemberRowProps): ReactElement {
  const { id: userId, displayName } = person;
  const { t } = useTranslation();
  const company = useCompany();
  const asked = useAskedAction();
  const nameOwner = useCall('firms', 'nameOwner');
  const remove = useCall('firms', 'removeMember');
  const isOwner = company.ownerUserId === userId;
  const removal =
    userId === standing.userId
      ? asked('leaveCompany', company.name, () => remove.run({ userId }))
      : asked('removeMember', displayName, () => remove.run({ userId }));

  return (
    <PersonRow
      person={person}
      badge={isOwner && t('firms.owner')}
      actions={[
        !isOwner &&
          mayNameOwner(standing) &&
          asked('nameOwner', displayName, () => nameOwner.run({ userId })),
        mayRemove(standing, userId) && removal,
      ]}
    />
  );
}
