import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../../../contracts/calendar';
import { describeNotification } from '../../components/inbox/describeNotification';
import { Row } from '../../components/ui/Layout';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { SpeakButton } from '../../components/ui/SpeakButton';
import { TaskButton } from '../../components/ui/TaskButton';
import { useInbox, useInboxActions } from '../../hooks/useInbox';
import { useServerTime } from '../../hooks/useServerTime';
import { formatAge } from '../../utils/format';
import { NotificationRow } from './NotificationRow';

const MAX_SPOKEN_COUNT = 5;

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const inbox = useInbox({ enabled: true, isPolled: true });
  const { markAsRead, markAllAsRead } = useInboxActions();
  const nowMs = useServerTime(MINUTE_MS);
  const notifications = inbox.data ?? [];
  const unreadNotifications = notifications.filter(({ readAt }) => !readAt);
  const hasUnread = Boolean(inbox.firstPage?.unreadCount);
  const spokenText = (unreadNotifications.length > 0 ? unreadNotifications : notifications)
    .slice(0, MAX_SPOKEN_COUNT)
    .flatMap((notification) => {
      const { title, details } = describeNotification(t, notification);
      return [formatAge(t, notification.createdAt, nowMs), title, details].filter(Boolean);
    })
    .join('. ');

  return (
    <Screen title={t('inbox.title')} hasRefreshButton>
      <PagedList
        query={inbox}
        header={
          notifications.length > 0 && (
            <Row>
              {hasUnread && (
                <TaskButton
                  grows
                  variant="secondary"
                  icon="checkmark-done-outline"
                  label={t('inbox.markAllRead')}
                  onPress={markAllAsRead}
                />
              )}
              <SpeakButton text={spokenText} isIconOnly={hasUnread} />
            </Row>
          )
        }
        emptyState={{
          icon: 'notifications-outline',
          title: t('inbox.empty'),
          hint: t('inbox.emptyHint'),
        }}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            nowMs={nowMs}
            onOpen={() => markAsRead([notification])}
          />
        )}
      />
    </Screen>
  );
}
