import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { solidColors } from '../../theme/colors';
import { radii } from '../../theme/tokens';
import { formatCappedCount } from '../../utils/format';
import { AppText } from '../ui/AppText';
import type { NavigationItem } from './useNavigationItems';

/** The staff queue is routine work. The other badges count open alerts or refused items. */
export function CountBadge({
  item,
  style,
}: {
  item: NavigationItem;
  style?: StyleProp<TextStyle>;
}): ReactNode {
  const backgroundColor = item.path === '/staff' ? solidColors.brand : solidColors.danger;
  return (
    item.badgeCount > 0 && (
      <AppText variant="chip" isCentered style={[styles.badge, { backgroundColor }, style]}>
        {formatCappedCount(item.badgeCount)}
      </AppText>
    )
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 19,
    fontSize: 12,
    lineHeight: 18,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    color: solidColors.onSolid,
  },
});
