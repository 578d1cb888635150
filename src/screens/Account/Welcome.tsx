import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, HeaderBand, KeyboardSafe, Logo, Page, Text } from '../../components';
import { Footer } from '../../components/layout/Footer';

interface WelcomeProps {
  heading: string;
  children: ReactNode;
}

/** The frame of the screens that come before there is a profile. */
export function Welcome({ heading, children }: WelcomeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <KeyboardSafe>
      <HeaderBand title="Răboj" subtitle={t('account.tagline')} />
      <Page gap="lg">
        <Column align="center" gap="md">
          <Logo size={72} />
          <Text role="heading" variant="headline" align="center">
            {heading}
          </Text>
        </Column>
        {children}
      </Page>
      <Footer />
    </KeyboardSafe>
  );
}
