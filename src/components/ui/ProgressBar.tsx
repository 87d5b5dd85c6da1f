import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { solidColors, type Tone } from '../../theme/colors';
import { radii } from '../../theme/tokens';

interface ProgressBarProps {
  label: string;
  fraction: number;
  tone?: Tone;
  height?: number;
}

export function ProgressBar({
  label,
  fraction,
  tone = 'brand',
  height = 8,
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ borderRadius: radii.sm, backgroundColor: colors.inset, overflow: 'hidden' }}
    >
      <View style={{ height, width: `${percent}%`, backgroundColor: solidColors[tone] }} />
    </View>
  );
}
