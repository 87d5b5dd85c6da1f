import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_CLICK_INTERVAL_MS = 500;

/** Covers its parent briefly after mounting, so that a second click cannot hit new content. */
export function PressGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_CLICK_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

/** Returns a guard for the rows of `items`, which mounts again whenever a row changes its index. */
export function useRowShiftGuard(items: { id: string }[] | undefined): ReactNode {
  const rowIds = items?.map(({ id }) => `${id},`).join('') ?? '';
  const [state, setState] = useState({ rowIds, hasShifted: false });
  if (state.rowIds !== rowIds) setState({ rowIds, hasShifted: !rowIds.startsWith(state.rowIds) });
  // A virtual list mounts rows as it scrolls; those need no guard.
  useEffect(() => {
    if (!state.hasShifted) return;
    const timer = setTimeout(
      () => setState({ ...state, hasShifted: false }),
      DOUBLE_CLICK_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [state]);
  return state.hasShifted && <PressGuard key={rowIds} />;
}
