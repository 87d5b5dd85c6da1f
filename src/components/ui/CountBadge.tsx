import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { solidColors } from '../../theme/colors';
import { radii } from '../../theme/tokens';
import { formatCappedCount } from '../../utils/format';
import { AppText } from './AppText';

export interface CountBadgeProps {
  count: number;
  tone?: 'brand' | 'danger';
  style?: StyleProp<TextStyle>;
}

export function CountBadge({ count, tone = 'danger', style }: CountBadgeProps): ReactNode {
  return (
    count > 0 && (
      <AppText
        variant="chip"
        isCentered
        style={[styles.badge, { backgroundColor: solidColors[tone] }, style]}
      >
        {formatCappedCount(count)}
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
