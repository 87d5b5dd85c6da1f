import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCalendarMonth } from '../../../contracts/calendar';
import type { User } from '../../../contracts/schemas/users';
import { useLedger, useRewardActions } from '../../hooks/useRewards';
import { useServerTime } from '../../hooks/useServerTime';
import { formatNumber, formatPhone, joinCaption } from '../../utils/format';
import { FormDialog } from '../forms/FormDialog';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { MonthPicker } from './MonthPicker';

export function RedemptionDialog({
  driver,
  onClose,
}: {
  driver: User;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const balance = useLedger(driver.id).firstPage?.balance ?? null;
  const { createRedemption } = useRewardActions();
  const [emiMonth, setEmiMonth] = useState(getCalendarMonth(useServerTime()));
  // One key per opened dialog: a retry after a lost reply cannot enter a second redemption.
  const [idempotencyKey] = useState(randomUUID);
  return (
    <FormDialog
      title={t('redemptions.redeem')}
      submitLabel={t('redemptions.confirm')}
      fields={{
        coins: { kind: 'coins', label: t('fields.coins'), errorCodes: ['INSUFFICIENT_COINS'] },
        note: { kind: 'note', label: t('fields.note') },
      }}
      onSubmit={({ coins, note }) =>
        createRedemption(
          { userId: driver.id, emiMonth, coins: Number(coins), note },
          idempotencyKey,
        )
      }
      onClose={onClose}
    >
      <AppText>
        {joinCaption(driver.name, formatPhone(driver.phone), driver.registrationNo)}
      </AppText>
      <Notice
        icon="wallet-outline"
        message={t('redemptions.available', { coins: formatNumber(balance) })}
      />
      <MonthPicker emiMonth={emiMonth} onChange={setEmiMonth} />
    </FormDialog>
  );
}
