import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAttempt } from '../../stores/attemptStore';
import { useToast } from '../../stores/toastStore';
import { solidColors } from '../../theme/colors';
import { FORM_MAX_WIDTH_PX, radii, spacing } from '../../theme/tokens';
import { FailureHost } from './FailureHost';
import { Notice } from './Notice';
import { PressGuard } from './PressGuard';

const DURATION_MS = { success: 3500, brand: 6000, danger: 8000 };
const TAB_BAR_CLEARANCE_PX = 84;

/** Shows the results of tasks above every screen, and guards what a closing dialog uncovers. */
export function ToastHost(): ReactNode {
  const { toast } = useToast();
  const { attemptId, hasDialogClosed } = useAttempt();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => useToast.setState({ toast: null }), DURATION_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <>
      {hasDialogClosed && <PressGuard key={attemptId} />}
      <FailureHost />
      <View
        aria-live="polite"
        style={[styles.host, { bottom: insets.bottom + TAB_BAR_CLEARANCE_PX }]}
      >
        {toast && (
          <View style={[styles.toast, { borderColor: solidColors[toast.tone] }]}>
            <Notice {...toast} />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: { width: '100%', maxWidth: FORM_MAX_WIDTH_PX, borderWidth: 1, borderRadius: radii.md + 1 },
});
