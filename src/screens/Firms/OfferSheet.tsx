import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Card,
  Column,
  DetailRow,
  Notice,
  SelectInput,
  Sheet,
  Text,
  useToast,
} from '../../components';
import { useCompanyIfAny } from '../../context/CompanyContext';
import { useProfile } from '../../context/ProfileContext';
import type { InvitationPreview } from '../../domain/firms/invitation';
import { mayBringToFirm } from '../../domain/firms/team';
import { useCall } from '../../hooks/useCall';
import { useCompanies } from '../../hooks/useCompanies';
import { useOpenCompany } from '../../hooks/useOpenCompany';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export interface Offer extends InvitationPreview {
  code: string;
}

interface OfferSheetProps {
  offer: Offer;
  onClose(): void;
}

/** Shows who invites and to what, before the code is spent. */
export function OfferSheet({ offer, onClose }: OfferSheetProps): ReactElement {
  const { kind, name, code } = offer;
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useAppNavigation();
  const profile = useProfile();
  const openId = useCompanyIfAny()?.id;
  const openCompany = useOpenCompany();
  const join = useCall('firms', 'join');
  const bring = useCall('firms', 'bringCompany');
  const companies = useCompanies();
  const [chosenId, setChosenId] = useState(openId);
  const bringable = companies.items.filter(company => mayBringToFirm(profile.id, company));
  const brought = bringable.find(({ id }) => id === chosenId) ?? bringable.at(0);
  const isForCompany = kind === 'company';

  function finish(joinedId?: string | null): void {
    toast.success(t(`firms.join.done.${kind}`, { name }));
    if (joinedId && joinedId !== openId) {
      openCompany(joinedId);
    } else {
      navigation.goBack();
    }
  }

  const accept = (): Promise<void> =>
    isForCompany
      ? bring.run({ code, companyId: brought?.id }, () => finish())
      : join.run({ code }, ({ companyId }) => finish(companyId));

  return (
    <Sheet
      visible
      title={t('firms.join.offer')}
      onClose={onClose}
      footer={
        <Button
          label={t(`firms.join.accept.${kind}`)}
          busy={join.busy || bring.busy}
          disabled={isForCompany && !brought}
          onPress={accept}
        />
      }
    >
      <Card gap="md">
        <Column align="center">
          <Avatar name={name} size="large" />
          <Text variant="title" align="center">
            {name}
          </Text>
        </Column>
        <DetailRow label={t('firms.join.fiscalCode')} value={offer.fiscalCode} />
        <DetailRow label={t('firms.join.inviter')} value={offer.inviterName} />
      </Card>
      <Text muted>{t(`firms.join.means.${kind}`)}</Text>
      {kind === 'accountant' && profile.firmId !== null && (
        <Notice tone="warning" message={t('firms.join.leavesFirm')} />
      )}
      {isForCompany && brought && (
        <Card>
          <SelectInput
            label={t('firms.join.whichCompany')}
            options={bringable.map(company => ({ value: company.id, label: company.name }))}
            value={brought.id}
            onChange={setChosenId}
          />
        </Card>
      )}
      {isForCompany && !brought && companies.status === 'ready' && !bring.busy && (
        <Notice tone="warning" message={t('firms.join.nothingToBring')} />
      )}
    </Sheet>
  );
}
