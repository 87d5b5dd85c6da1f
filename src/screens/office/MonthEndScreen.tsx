import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCalendarMonth } from '../../../contracts/calendar';
import type { RedemptionExport } from '../../../contracts/schemas/rewards';
import { MonthPicker } from '../../components/rewards/MonthPicker';
import { RedemptionRow } from '../../components/rewards/RedemptionRow';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { ConfirmButton } from '../../components/ui/ConfirmDialog';
import { MoreButton } from '../../components/ui/InlineList';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { TaskButton } from '../../components/ui/TaskButton';
import { useMonthEnd } from '../../hooks/useMonthEnd';
import { useRedemptions } from '../../hooks/useRewards';
import { useServerTime } from '../../hooks/useServerTime';
import { formatDate, formatNumber, joinCaption } from '../../utils/format';

function ExportRow({
  record,
  onConvert,
}: {
  record: RedemptionExport;
  onConvert(): Promise<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const { entryCount, pendingCount, cancelledCount } = record;
  const contents = t('monthEnd.contents', {
    count: entryCount,
    rupees: formatNumber(record.totalCoins),
  });
  return (
    <ListRow
      icon="document-text-outline"
      title={contents}
      caption={joinCaption(
        formatDate(t, record.createdAt, 'dateTime'),
        record.exporterName,
        pendingCount < entryCount && t('monthEnd.stillPending', { count: pendingCount }),
      )}
    >
      {cancelledCount > 0 && (
        <Notice tone="warning" message={t('monthEnd.cancelled', { count: cancelledCount })} />
      )}
      <ConfirmButton
        label={t('monthEnd.convert')}
        message={t('monthEnd.convertQuestion')}
        successMessage={t('common.saved')}
        onConfirm={onConvert}
      >
        <Notice icon="document-text-outline" message={contents} />
      </ConfirmButton>
    </ListRow>
  );
}

export function MonthEndScreen(): ReactNode {
  const { t } = useTranslation();
  const [emiMonth, setEmiMonth] = useState(getCalendarMonth(useServerTime()));
  const query = useRedemptions({ emiMonth, status: 'pending' });
  const { openExports, exportMonth, convertExport } = useMonthEnd(emiMonth);
  const buttonProps = { icon: 'download-outline', label: t('monthEnd.export') } as const;

  const header = (
    <>
      <Card>
        <MonthPicker emiMonth={emiMonth} onChange={setEmiMonth} />
        <AppText variant="small">{t('monthEnd.steps')}</AppText>
        {openExports.data?.length ? (
          <ConfirmButton
            {...buttonProps}
            variant="secondary"
            message={t('monthEnd.repeatQuestion')}
            onConfirm={exportMonth}
          />
        ) : (
          <TaskButton {...buttonProps} isDisabled={!query.data?.length} onPress={exportMonth} />
        )}
      </Card>
      {openExports.data?.map((record) => (
        <ExportRow key={record.id} record={record} onConvert={() => convertExport(record.id)} />
      ))}
      <MoreButton query={openExports} />
    </>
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
