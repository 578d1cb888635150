import { type ReactElement, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { UiProvider } from './src/components';
import { ServicesProvider } from './src/context/ServicesContext';
import { nearestLanguage } from './src/domain/text/language';
import { createI18n } from './src/i18n/createI18n';
import { Root } from './src/navigation/Root';
import type { Services } from './src/services/Services';

export function App({ firebase, device }: Services): ReactElement {
  const [i18n] = useState(() => createI18n(nearestLanguage(device.languageCode)));
  return (
    <I18nextProvider i18n={i18n}>
      <UiProvider>
        <ServicesProvider firebase={firebase} device={device}>
          <Root />
        </ServicesProvider>
      </UiProvider>
    </I18nextProvider>
  );
}
