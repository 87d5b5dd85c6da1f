import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET_PX } from '../../theme/tokens';

interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: a full-size target that dims while pressed. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        { minHeight: TOUCH_TARGET_PX, minWidth: TOUCH_TARGET_PX },
        style,
        pressed && { opacity: 0.6 },
      ]}
    />
  );
}
