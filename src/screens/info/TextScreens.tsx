import Constants from 'expo-constants';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallOfficeButton } from '../../components/account/CallButton';
import { DestinationRows } from '../../components/navigation/DestinationRows';
import { AppText } from '../../components/ui/AppText';
import { Logo } from '../../components/ui/Logo';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Section } from '../../components/ui/Section';
import { useFleetConfig } from '../../hooks/useFleetConfig';

interface TextScreenProps {
  page: 'privacy' | 'terms' | 'support' | 'about' | 'deletionGuide';
  header?: ReactNode;
}

function TextScreen({ page, header, children }: PropsWithChildren<TextScreenProps>): ReactNode {
  const { t } = useTranslation();
  const { fleetName } = useFleetConfig();
  return (
    <Screen title={t(`${page}.title`)}>
      <ScrollBody variant="text">
        {header}
        {Object.values(t(`${page}.sections`, { returnObjects: true })).map(({ title, body }) => (
          <Section key={title} title={title}>
            <AppText>{body}</AppText>
          </Section>
        ))}
        {fleetName ? <AppText variant="small">{t('about.operator', { fleetName })}</AppText> : null}
        {children}
      </ScrollBody>
    </Screen>
  );
}

export function PrivacyScreen(): ReactNode {
  return (
    <TextScreen page="privacy">
      <DestinationRows
        destinations={[
          { path: '/delete-account', icon: 'trash-outline', labelKey: 'deletionGuide.title' },
        ]}
      />
      <CallOfficeButton />
    </TextScreen>
  );
}

export function TermsScreen(): ReactNode {
  return <TextScreen page="terms" />;
}

export function SupportScreen(): ReactNode {
  return <TextScreen page="support" header={<CallOfficeButton />} />;
}

export function DeletionGuideScreen(): ReactNode {
  return (
    <TextScreen page="deletionGuide">
      <DestinationRows
        destinations={[{ path: '/', icon: 'log-in-outline', labelKey: 'common.openApp' }]}
      />
      <CallOfficeButton />
    </TextScreen>
  );
}

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const header = (
    <>
      <Logo size={72} />
      <AppText variant="small" isCentered>
        {t('about.version', { version: Constants.expoConfig?.version })}
      </AppText>
    </>
  );
  return (
    <TextScreen page="about" header={header}>
      <DestinationRows
        destinations={[
          { path: '/licences', icon: 'code-slash-outline', labelKey: 'about.licences' },
        ]}
      />
    </TextScreen>
  );
}
