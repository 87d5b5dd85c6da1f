import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCalendarMonth } from '../../../contracts/calendar';
import { formatDate } from '../../utils/format';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';

interface MonthPickerProps {
  emiMonth: string;
  onChange(emiMonth: string): void;
}

export function MonthPicker({ emiMonth, onChange }: MonthPickerProps): ReactNode {
  const { t } = useTranslation();
  const moveMonth = (offset: number): void =>
    onChange(getCalendarMonth(Date.parse(emiMonth), offset));
  return (
    <Column gap="xs">
      <AppText variant="label">{t('fields.emiMonth')}</AppText>
      <Row>
        <Button
          isIconOnly
          variant="secondary"
          icon="chevron-back"
          label={t('redemptions.previousMonth')}
          onPress={() => moveMonth(-1)}
        />
        <AppText variant="strong" isCentered aria-live="polite" style={{ flex: 1 }}>
          {formatDate(t, emiMonth, 'month')}
        </AppText>
        <Button
          isIconOnly
          variant="secondary"
          icon="chevron-forward"
          label={t('redemptions.nextMonth')}
          onPress={() => moveMonth(1)}
        />
      </Row>
    </Column>
  );
}
