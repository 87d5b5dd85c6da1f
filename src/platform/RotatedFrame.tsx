import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface RotatedFrameProps {
  /** Clockwise. */
  quarterTurns: number;
}

/** Fills its parent with `children`, which are laid out for the rotated width and height. */
export function RotatedFrame({
  quarterTurns,
  children,
}: PropsWithChildren<RotatedFrameProps>): ReactNode {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  return (
    <View style={styles.frame} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      <View
        style={[
          styles.content,
          quarterTurns % 2 === 1 && { width: height, height: width },
          { transform: [{ rotate: `${quarterTurns * 90}deg` }] },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  content: { position: 'absolute', width: '100%', height: '100%' },
});
