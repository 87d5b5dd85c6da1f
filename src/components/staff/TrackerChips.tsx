import { minutesInYear } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TrackerCorrection } from '../../../contracts/enums';
import type { Vehicle } from '../../../contracts/schemas/vehicles';
import { formatDuration } from '../../utils/format';
import { Chip } from '../ui/Chip';
import type { IconName } from '../ui/Icon';

const CORRECTION_ICONS: Record<TrackerCorrection, IconName> = {
  clock: 'time-outline',
  gps_distance: 'navigate-outline',
  odometer_increments: 'speedometer-outline',
  gps_run_hours: 'navigate-outline',
};

/** An offset of years is a GPS week rollover; any other is a wrong time zone. */
function describeClockOffset(t: TFunction, offsetMinutes: number): string {
  const minutes = Math.abs(offsetMinutes);
  const years = Math.round(minutes / minutesInYear);
  if (years > 0) return t('trackers.clock.rollover', { years });
  return t(offsetMinutes > 0 ? 'trackers.clock.ahead' : 'trackers.clock.behind', {
    duration: formatDuration(t, minutes),
  });
}

interface TrackerChipsProps {
  vehicle: Vehicle;
}

/** Names what the vehicle's tracker lacks, and each correction that the server applies to it. */
export function TrackerChips({ vehicle }: TrackerChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {vehicle.lacksBatteryData && (
        <Chip tone="warning" icon="battery-dead-outline" label={t('trackers.lacksBatteryData')} />
      )}
      {vehicle.trackerCorrections.map((correction) => (
        <Chip
          key={correction}
          tone="brand"
          icon={CORRECTION_ICONS[correction]}
          label={
            correction === 'clock'
              ? describeClockOffset(t, vehicle.clockOffsetMinutes)
              : t(`trackers.corrections.${correction}`)
          }
        />
      ))}
    </>
  );
}
