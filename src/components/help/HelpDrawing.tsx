import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';
import type { HelpReason } from '../../../contracts/enums';
import { isEmergency } from '../../../contracts/helpRules';
import { solidColors } from '../../theme/colors';
import { radii } from '../../theme/tokens';

/** SVG paths on a 160×96 canvas. `solid` is filled, and `cutout` is drawn over it in the tile's colour. */
const SYMBOLS: Record<HelpReason, { solid: string; outline?: string; cutout?: string }> = {
  breakdown: {
    solid: 'M114 14v16l8 5 8-5V14a19 19 0 0 1-3 35v29a5 5 0 0 1-10 0V49a19 19 0 0 1-3-35z',
  },
  battery_empty: {
    outline: 'M109 23h28a5 5 0 0 1 5 5v48a5 5 0 0 1-5 5h-28a5 5 0 0 1-5-5V28a5 5 0 0 1 5-5z',
    solid: 'M116 15h14v6h-14zM111 70h24v4h-24z',
  },
  accident: {
    solid: 'M119 16l7 19 18-10-6 19 16 8-18 5 7 20-18-11-9 17-3-19-19 3 13-14-14-14 19 0z',
  },
  theft: {
    outline: 'M102 40v16a21 22 0 0 0 42 0V40M117 68h12',
    solid: 'M101 36a22 21 0 0 1 44 0zM99 44h48v13h-19l-5-4-5 4H99z',
    cutout: 'M108 50a5 3 0 1 0 10 0a5 3 0 1 0-10 0M128 50a5 3 0 1 0 10 0a5 3 0 1 0-10 0',
  },
};
const RICKSHAW_TRANSFORM = 'translate(-6 -3) scale(0.8)';

interface HelpDrawingProps {
  reason: HelpReason;
}

/** The rickshaw of `assets/mark.svg`, with the symbol of `reason` in the colour of its bolt. */
export function HelpDrawing({ reason }: HelpDrawingProps): ReactNode {
  const { onSolid, bolt } = solidColors;
  const backgroundColor = isEmergency(reason) ? solidColors.danger : solidColors.brand;
  const { solid, outline, cutout } = SYMBOLS[reason];
  const tilt = reason === 'accident' ? ' rotate(-14 70 90)' : '';
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor }]}>
      <Svg width="100%" height={80} viewBox="0 0 160 96">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <G transform={RICKSHAW_TRANSFORM + tilt} stroke={onSolid} strokeWidth={5}>
            <Path d="M22 37q0-8 9-8h48q8 0 11 8zM24 66h19l5 13h42l6-12 4 16H24z" fill={onSolid} />
            <Path d="M25 38v28M87 38l15 51M95 62h-9" />
            {[41, 100].map((centerX) => (
              <G key={centerX} fill={backgroundColor}>
                <Circle cx={centerX} cy={90} r={13} stroke={backgroundColor} />
                <Circle cx={centerX} cy={90} r={9.5} />
              </G>
            ))}
          </G>
          {outline !== undefined && <Path d={outline} stroke={bolt} strokeWidth={4} />}
          <Path d={solid} fill={bolt} stroke={bolt} strokeWidth={2} />
          {cutout !== undefined && <Path d={cutout} fill={backgroundColor} />}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { borderRadius: radii.md } });
