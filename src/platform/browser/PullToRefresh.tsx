import { useRef, useState, type ReactNode, type TouchEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type RefreshControlProps } from 'react-native';
import { TOUCH_TARGET_PX } from '../../theme/tokens';

const TRIGGER_DISTANCE_PX = 70;

/** react-native-web wraps a ScrollView in its `refreshControl`, but implements no gesture. */
export function PullToRefresh({
  refreshing,
  onRefresh,
  tintColor,
  children,
}: RefreshControlProps): ReactNode {
  const { t } = useTranslation();
  const startYRef = useRef(Infinity);
  const [isPulled, setIsPulled] = useState(false);

  function startPull({ currentTarget, touches }: TouchEvent): void {
    const isAtTop = currentTarget.lastElementChild?.scrollTop === 0;
    startYRef.current = isAtTop ? (touches[0]?.clientY ?? Infinity) : Infinity;
  }

  function endPull(): void {
    if (isPulled) onRefresh?.();
    setIsPulled(false);
  }

  return (
    <div
      style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 }}
      onTouchStart={startPull}
      onTouchMove={({ touches }) =>
        setIsPulled((touches[0]?.clientY ?? 0) - startYRef.current > TRIGGER_DISTANCE_PX)
      }
      onTouchEnd={endPull}
    >
      {(isPulled || refreshing) && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={tintColor}
          style={{ height: TOUCH_TARGET_PX }}
        />
      )}
      {children}
    </div>
  );
}
