import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Notification } from '../../../contracts/schemas/notifications';
import { describeNotification } from '../../components/inbox/describeNotification';
import { getKindDefinition, getNotificationRoute } from '../../components/inbox/notificationKinds';
import { DRIVER_TABS } from '../../components/navigation/destinations';
import { AppText } from '../../components/ui/AppText';
import { Chip } from '../../components/ui/Chip';
import { ListRow } from '../../components/ui/ListRow';
import { formatAge } from '../../utils/format';

interface NotificationRowProps {
  notification: Notification;
  nowMs: number;
  onOpen(): void;
}

/** The tabs lie below the inbox in the stack, so `navigate` would mount them a second time. */
function openRoute(route: string): void {
  const isTab = DRIVER_TABS.some(({ path }) => path === route.split('?')[0]);
  if (isTab) router.dismissTo(route);
  else router.navigate(route);
}

export function NotificationRow({ notification, nowMs, onOpen }: NotificationRowProps): ReactNode {
  const { t } = useTranslation();
  const { icon, tone } = getKindDefinition(notification.kind);
  const { title, details } = describeNotification(t, notification);
  const route = getNotificationRoute(notification);
  const isUnread = !notification.readAt;

  function openNotification(): void {
    onOpen();
    if (route) openRoute(route);
  }

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      caption={details}
      isSelected={isUnread}
      chips={
        <>
          {isUnread && <Chip tone="brand" icon="mail-unread-outline" label={t('inbox.unread')} />}
          <AppText variant="caption">{formatAge(t, notification.createdAt, nowMs)}</AppText>
        </>
      }
      onPress={route || isUnread ? openNotification : undefined}
    />
  );
}
