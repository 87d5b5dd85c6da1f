import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReferralStatus } from '../../../contracts/enums';
import { REFERRAL_REWARD_COINS } from '../../../contracts/limits';
import type { Referral } from '../../../contracts/schemas/rewards';
import { useAccount } from '../../contexts/AccountContext';
import { useRewardActions } from '../../hooks/useRewards';
import { formatDate, formatPerson, formatPhone, joinCaption } from '../../utils/format';
import { AppText } from '../ui/AppText';
import { Chip, type StatusAppearance } from '../ui/Chip';
import { ConfirmButton } from '../ui/ConfirmDialog';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';

const STATUS_APPEARANCES: Record<ReferralStatus, StatusAppearance> = {
  submitted: { tone: 'brand', icon: 'paper-plane-outline' },
  joined: { tone: 'success', icon: 'checkmark-circle-outline' },
  rejected: { tone: 'danger', icon: 'close-circle-outline' },
};

function ReferralDecision({ referral }: { referral: Referral }): ReactNode {
  const { t } = useTranslation();
  const { decideReferral } = useRewardActions();
  const names = {
    referrer: formatPerson(t, referral.referrerName, referral.referrerPhone),
    referee: formatPerson(t, referral.refereeName, null),
  };
  return (
    <>
      <AppText variant="small">{t('referrals.referredBy', names)}</AppText>
      <Row wraps>
        {referral.status === 'submitted' && (
          <ConfirmButton
            grows
            variant="dangerOutline"
            label={t('referrals.reject')}
            message={t('referrals.rejectQuestion', names)}
            successMessage={t('common.saved')}
            onConfirm={() => decideReferral(referral.id, 'reject')}
          />
        )}
        <ConfirmButton
          grows
          label={t('referrals.markJoined')}
          message={t('referrals.joinQuestion', { ...names, coins: REFERRAL_REWARD_COINS })}
          successMessage={t('common.saved')}
          onConfirm={() => decideReferral(referral.id, 'join')}
        />
      </Row>
    </>
  );
}

/** `isForStaff` adds the sign-up state and the decision buttons. */
export function ReferralRow({
  referral,
  isForStaff = false,
}: {
  referral: Referral;
  isForStaff?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const isOwn = useAccount().user.id === referral.referrerId;
  const { hasRefereeSignedUp, status } = referral;
  return (
    <ListRow
      icon="person-add-outline"
      title={formatPerson(t, referral.refereeName, null)}
      caption={joinCaption(
        formatPhone(referral.refereePhone),
        referral.city,
        formatDate(t, referral.createdAt),
      )}
      chips={
        <>
          <Chip {...STATUS_APPEARANCES[status]} label={t(`referrals.status.${status}`)} />
          {isForStaff && (
            <Chip
              tone={hasRefereeSignedUp ? 'success' : 'neutral'}
              icon="phone-portrait-outline"
              label={t(hasRefereeSignedUp ? 'referrals.signedUp' : 'referrals.notSignedUp')}
            />
          )}
        </>
      }
    >
      {isForStaff &&
        status !== 'joined' &&
        (isOwn ? (
          <AppText variant="small">{t('errors.OWN_RECORD')}</AppText>
        ) : (
          <ReferralDecision referral={referral} />
        ))}
    </ListRow>
  );
}
