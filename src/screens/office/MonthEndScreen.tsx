import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCalendarMonth } from '../../../contracts/calendar';
import { MonthPicker } from '../../components/rewards/MonthPicker';
import { RedemptionRow } from '../../components/rewards/RedemptionRow';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { ConfirmButton } from '../../components/ui/ConfirmDialog';
import { Notice } from '../../components/ui/Notice';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { TaskButton } from '../../components/ui/TaskButton';
import { useMonthEnd } from '../../hooks/useMonthEnd';
import { useRedemptions } from '../../hooks/useRewards';
import { useServerTime } from '../../hooks/useServerTime';

export function MonthEndScreen(): ReactNode {
  const { t } = useTranslation();
  const [emiMonth, setEmiMonth] = useState(getCalendarMonth(useServerTime()));
  const query = useRedemptions({ emiMonth, status: 'pending' });
  const { exportedCount: count, exportMonth, convertExported } = useMonthEnd(emiMonth);

  const header = (
    <Card>
      <MonthPicker emiMonth={emiMonth} onChange={setEmiMonth} />
      <AppText variant="small">{t('monthEnd.steps')}</AppText>
      <TaskButton
        variant={count > 0 ? 'secondary' : 'primary'}
        icon="download-outline"
        label={t('monthEnd.export')}
        isDisabled={!query.data?.length}
        onPress={exportMonth}
      />
      {count > 0 && (
        <>
          <Notice icon="document-text-outline" message={t('monthEnd.exported', { count })} />
          <ConfirmButton
            label={t('monthEnd.convert')}
            message={t('monthEnd.convertQuestion', { count })}
            successMessage={t('common.saved')}
            onConfirm={convertExported}
          />
        </>
      )}
    </Card>
  );
  return (
    <Screen title={t('monthEnd.title')} hasRefreshButton>
      <PagedList
        header={header}
        query={query}
        emptyState={{ icon: 'checkmark-done-outline', tone: 'success', title: t('monthEnd.empty') }}
        renderItem={(redemption) => <RedemptionRow redemption={redemption} />}
      />
    </Screen>
  );
}
