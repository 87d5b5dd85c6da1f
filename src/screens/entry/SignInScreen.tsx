import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { parsePhone } from '../../../contracts/fields';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Column, Row } from '../../components/ui/Layout';
import { Logo } from '../../components/ui/Logo';
import { ErrorNotice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { TextField } from '../../components/ui/TextField';
import { useFleetConfig } from '../../hooks/useFleetConfig';
import { useSignIn } from '../../hooks/useSignIn';
import { spacing } from '../../theme/tokens';
import { CodeStep } from './CodeStep';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { fleetName } = useFleetConfig();
  const flow = useSignIn();
  const [typedPhone, setTypedPhone] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const phone = parsePhone(typedPhone);

  function submitPhone(): void {
    setWasSubmitted(true);
    if (phone) flow.submitStep({ phone });
  }

  return (
    <Screen kind="entry" title={t('signIn.title')}>
      <ScrollBody variant="form">
        {flow.challenge ? (
          <CodeStep {...flow} challenge={flow.challenge} />
        ) : (
          <>
            <Column gap="sm" style={{ marginVertical: spacing.sm }}>
              <Logo size={72} />
              <AppText variant="heading" isCentered>
                {fleetName ?? t('common.appName')}
              </AppText>
              <AppText isCentered>{t('signIn.intro')}</AppText>
            </Column>
            <TextField
              label={t('fields.phone')}
              value={typedPhone}
              onChangeText={setTypedPhone}
              onSubmitEditing={submitPhone}
              errorMessage={wasSubmitted && !phone ? t('fieldErrors.phone') : undefined}
              inputMode="tel"
              autoComplete="tel"
            />
            <ErrorNotice error={flow.error} />
            <Button label={t('signIn.sendCode')} isBusy={flow.isPending} onPress={submitPhone} />
          </>
        )}
        <Row wraps style={{ marginTop: 'auto', justifyContent: 'center' }}>
          {(['privacy', 'terms', 'support'] as const).map((page) => (
            <Button
              key={page}
              variant="plain"
              label={t(`${page}.title`)}
              onPress={() => router.navigate(`/${page}`)}
            />
          ))}
        </Row>
      </ScrollBody>
    </Screen>
  );
}
