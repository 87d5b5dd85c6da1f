import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { REFERRAL_REWARD_COINS } from '../../../contracts/limits';
import { useFieldForm } from '../../components/forms/useFieldForm';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useAccount } from '../../contexts/AccountContext';
import { useOutboxActions, useOutboxItems } from '../../hooks/useOutbox';
import { showToast } from '../../stores/toastStore';
import { ClientError } from '../../utils/clientError';

/** With `itemId` the form edits a refused item of the outbox. */
export function ReferralScreen(): ReactNode {
  const { t } = useTranslation();
  const { drafts, outbox, user } = useAccount();
  const { itemId = 'new' } = useLocalSearchParams<{ itemId?: string }>();
  const unsentItems = useOutboxItems('referrals');
  const refusedItem = unsentItems.find((item) => item.id === itemId);
  const { submitItem } = useOutboxActions('referrals');
  const draftName = `referral:${itemId}`;
  const initialValues = drafts.get(draftName) ?? refusedItem?.fields ?? {};

  const { inputs, isPending, submitForm } = useFieldForm({
    fields: {
      refereeName: {
        kind: 'name',
        label: t('fields.name'),
        initialValue: initialValues.refereeName,
      },
      refereePhone: {
        kind: 'phone',
        label: t('fields.phone'),
        initialValue: initialValues.refereePhone,
        errorCodes: ['ALREADY_REFERRED', 'SELF_REFERRAL', 'REFEREE_IS_USER'],
      },
      city: { kind: 'name', label: t('fields.city'), initialValue: initialValues.city },
    },
    onChange: (typedValues) => drafts.set(draftName, typedValues),
    async onSubmit(values) {
      if (values.refereePhone === user.phone) throw new ClientError('SELF_REFERRAL');
      const isQueued = unsentItems.some(
        (item) => !item.errorCode && item.fields.refereePhone === values.refereePhone,
      );
      if (isQueued) throw new ClientError('ALREADY_REFERRED');
      const outcome = await submitItem(values);
      if (refusedItem) await outbox.discardItem(refusedItem.id);
      drafts.delete(draftName);
      showToast(t(`referrals.outcome.${outcome}`), outcome === 'sent' ? 'success' : 'brand');
      router.dismissTo('/rewards?segment=referrals');
    },
  });

  return (
    <Screen title={t('referrals.refer')}>
      <ScrollBody variant="form">
        <Notice
          icon="gift-outline"
          message={t('referrals.offer', { coins: REFERRAL_REWARD_COINS })}
        />
        {inputs}
        <Button label={t('referrals.submit')} isBusy={isPending} onPress={submitForm} />
      </ScrollBody>
    </Screen>
  );
}
