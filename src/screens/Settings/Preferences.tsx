import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setMuted, updateProfile } from '../../api/settings';
import { Card, Section, Segments, SwitchRow } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { useFirebase } from '../../context/ServicesContext';
import { NOTIFICATION_KINDS } from '../../domain/notifications/kinds';
import { useWrite } from './useWrite';

/** Each in its own words, so that it can be found from the other. */
const LANGUAGES = [
  { value: 'ro', label: 'Română' },
  { value: 'en', label: 'English' },
] as const;

export function Preferences(): ReactElement {
  const { t } = useTranslation();
  const firebase = useFirebase();
  const profile = useProfile();
  const write = useWrite();
  return (
    <>
      <Section title={t('settings.language')}>
        <Segments
          label={t('settings.language')}
          options={LANGUAGES}
          value={profile.language}
          onChange={language => write(() => updateProfile(firebase, profile.id, { language }))}
        />
      </Section>
      <Section title={t('settings.notifications')}>
        <Card>
          {NOTIFICATION_KINDS.map(kind => (
            <SwitchRow
              key={kind}
              label={t(`settings.kinds.${kind}.title`)}
              hint={t(`settings.kinds.${kind}.hint`)}
              value={!profile.mutedKinds.includes(kind)}
              onChange={isOn => write(() => setMuted(firebase, profile.id, kind, !isOn))}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}
