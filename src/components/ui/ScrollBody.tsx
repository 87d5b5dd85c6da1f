import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';
import { useRefresh } from '../../hooks/useRefresh';
import { solidColors } from '../../theme/colors';
import { CONTENT_MAX_WIDTH_PX, FORM_MAX_WIDTH_PX, spacing } from '../../theme/tokens';

export function useRefreshControl(): ScrollViewProps['refreshControl'] {
  const { RefreshControl } = useDevice();
  const { isRefreshing, refreshScreen } = useRefresh();
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshScreen}
      tintColor={solidColors.brand}
      colors={[solidColors.brand]}
    />
  );
}

interface ScrollBodyProps {
  /** `data` has pull to refresh; `form` is narrow; `text` takes the keyboard focus, so that it can be scrolled. */
  variant?: 'data' | 'form' | 'text';
}

export function ScrollBody({
  variant = 'data',
  children,
}: PropsWithChildren<ScrollBodyProps>): ReactNode {
  const refreshControl = useRefreshControl();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={variant === 'text' ? 0 : undefined}
      refreshControl={variant === 'data' ? refreshControl : undefined}
      contentContainerStyle={[
        styles.content,
        { maxWidth: variant === 'form' ? FORM_MAX_WIDTH_PX : CONTENT_MAX_WIDTH_PX },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, width: '100%', alignSelf: 'center', padding: spacing.md, gap: 12 },
});
