import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { solidColors, type Tone } from '../../theme/colors';
import { radii, spacing } from '../../theme/tokens';
import { Touchable } from './Touchable';

interface CardProps {
  tone?: Tone;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ tone, onPress, style, children }: PropsWithChildren<CardProps>): ReactNode {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    {
      backgroundColor: tone ? colors.tones[tone].tint : colors.card,
      borderColor: tone ? solidColors[tone] : colors.divider,
    },
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.lg, padding: spacing.md, gap: spacing.sm },
});
