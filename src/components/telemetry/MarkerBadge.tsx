import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapMarker } from '../../platform/types';
import { solidColors } from '../../theme/colors';
import { radii } from '../../theme/tokens';
import { Icon } from '../ui/Icon';

export const MARKER_SIZE_PX = 40;

export function MarkerBadge({ subject, tone }: Pick<MapMarker, 'subject' | 'tone'>): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: solidColors[tone] }]}>
      <Icon
        name={subject === 'phone' ? 'phone-portrait-outline' : 'flash'}
        color={solidColors.onSolid}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: MARKER_SIZE_PX,
    height: MARKER_SIZE_PX,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: solidColors.onSolid,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
