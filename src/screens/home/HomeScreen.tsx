import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallOfficeButton } from '../../components/account/CallButton';
import { DeletionNotice } from '../../components/account/DeletionNotice';
import { InstallPrompt } from '../../components/account/InstallNotices';
import { NameDialog } from '../../components/account/NameDialog';
import { TelemetryCards } from '../../components/telemetry/TelemetryCards';
import { DialogButton } from '../../components/ui/ConfirmDialog';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useAccount } from '../../contexts/AccountContext';
import { useProfileActions } from '../../hooks/useProfile';
import { useOwnTelemetry } from '../../hooks/useTelemetry';

const BATTERY_FIELDS = ['socPct', 'tempC', 'packVoltage'] as const;

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { query } = useOwnTelemetry();
  const { updateProfile } = useProfileActions();
  return (
    <Screen kind="tab" title={t('home.title')} hasRefreshButton hasFailedPoll={query.isError}>
      <ScrollBody>
        <DeletionNotice />
        {query.data && !BATTERY_FIELDS.some((field) => query.data.measuredAt[field]) && (
          <Notice tone="neutral" icon="radio-outline" message={t('home.neverReported')}>
            <CallOfficeButton />
          </Notice>
        )}
        {user.vehicleId ? (
          <QueryView query={query}>
            {(telemetry) => <TelemetryCards telemetry={telemetry} />}
          </QueryView>
        ) : (
          <EmptyState icon="link-outline" title={t('home.noVehicle')}>
            <CallOfficeButton />
          </EmptyState>
        )}
        {user.name === '' && (
          <ListRow icon="person-outline" title={t('home.askName')} caption={t('home.askNameHint')}>
            <DialogButton
              label={t('home.addName')}
              renderDialog={(closeDialog) => (
                <NameDialog name="" onSubmit={updateProfile} onClose={closeDialog} />
              )}
            />
          </ListRow>
        )}
        <InstallPrompt isDismissible />
      </ScrollBody>
    </Screen>
  );
}
