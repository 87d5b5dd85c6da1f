import { Suspense, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { Coordinates, MapViewProps } from '../../platform/types';

const COUNTRY_CORNERS: Coordinates[] = [
  { lat: 10, lng: 71 },
  { lat: 30, lng: 89 },
];

/** The platform's map. An empty `focus` shows the whole country. */
export function MapPanel({ focus, ...mapProps }: MapViewProps): ReactNode {
  const { MapView } = useDevice();
  const { colors } = useTheme();
  // The map moves when the coordinates change, not when their array is merely rebuilt.
  const focusJson = JSON.stringify(focus?.length === 0 ? COUNTRY_CORNERS : focus, ['lat', 'lng']);
  const stableFocus = useMemo(() => JSON.parse(focusJson) as MapViewProps['focus'], [focusJson]);
  return (
    <View style={{ flex: 1, minHeight: 160, backgroundColor: colors.inset }}>
      <Suspense>
        <MapView {...mapProps} focus={stableFocus} />
      </Suspense>
    </View>
  );
}
