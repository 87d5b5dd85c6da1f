import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../contexts/ThemeContext';
import { radii } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { CountBadge } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { useNavigationItems } from './useNavigationItems';

export function TabBar(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { tabs } = useNavigationItems();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: colors.bar, borderColor: colors.divider },
      ]}
    >
      {tabs.map((item) => (
        <Touchable
          key={item.path}
          role="tab"
          aria-selected={item.isActive}
          onPress={item.openDestination}
          style={styles.tab}
        >
          <View
            collapsable={false}
            style={[styles.iconPill, item.isActive && { backgroundColor: colors.tones.brand.tint }]}
          >
            <Icon name={item.icon} size={24} tone={item.isActive ? 'brand' : 'neutral'} />
          </View>
          <AppText
            variant={item.isActive ? 'chip' : 'caption'}
            tone={item.isActive ? 'brand' : undefined}
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.label}
          >
            {item.label}
          </AppText>
          <CountBadge count={item.badgeCount} tone={item.badgeTone} style={styles.badge} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flexGrow: 1, height: 64, alignItems: 'center', justifyContent: 'center', gap: 2 },
  iconPill: {
    width: 52,
    height: 30,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Five labels fit 320 px only at the base size.
  label: { fontSize: 12, lineHeight: 18 },
  badge: { position: 'absolute', top: 4, left: '56%' },
});
