import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isStale } from '../../../contracts/telemetryRules';
import { formatAge } from '../../utils/format';
import { Chip } from '../ui/Chip';
import type { CurrentValueChipProps } from './CurrentTemperatureChip';

/** The age of the vehicle's position that was stored with the alert. */
export function PositionChip({ alert: { fixAt }, nowMs }: CurrentValueChipProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Chip
      tone={fixAt && !isStale(Date.parse(fixAt), nowMs) ? 'neutral' : 'warning'}
      icon="location-outline"
      label={fixAt ? t('alerts.position', { age: formatAge(t, fixAt, nowMs) }) : t('map.noFix')}
    />
  );
}
