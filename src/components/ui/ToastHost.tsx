import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToast } from '../../stores/toastStore';
import { solidColors } from '../../theme/colors';
import { FORM_MAX_WIDTH_PX, radii, spacing } from '../../theme/tokens';
import { Notice } from './Notice';

const DURATION_MS = { success: 3500, brand: 6000, danger: 8000 };
const TAB_BAR_CLEARANCE_PX = 84;

export function ToastHost(): ReactNode {
  const { toast } = useToast();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => useToast.setState({ toast: null }), DURATION_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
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
