import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useInbox } from '../../hooks/useInbox';
import { CountBadge } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** The bell for a screen's `headerActions`. */
export function InboxButton(): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useInbox().firstPage?.unreadCount ?? 0;
  return (
    <Touchable
      aria-label={unreadCount > 0 ? t('inbox.unreadLabel', { unreadCount }) : t('inbox.title')}
      onPress={() => router.navigate('/inbox')}
      style={styles.button}
    >
      <Icon name="notifications-outline" size={24} tone="brand" />
      <CountBadge count={unreadCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: 4, right: 3 },
});
