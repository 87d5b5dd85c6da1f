import Constants from 'expo-constants';
import { useIsFocused } from 'expo-router';
import { Fragment, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';
import { MarkerBadge } from '../../components/telemetry/MarkerBadge';
import { EmptyState } from '../../components/ui/EmptyState';
import { useTheme } from '../../contexts/ThemeContext';
import type { Coordinates, MapViewProps } from '../types';

const STREET_LEVEL_DELTA = 0.01;
const MARGIN_FACTOR = 1.3;

function getRegion(points: Coordinates[]): Region {
  const [latitudes, longitudes] = [
    points.map((point) => point.lat),
    points.map((point) => point.lng),
  ];
  const getCentre = (values: number[]): number => (Math.min(...values) + Math.max(...values)) / 2;
  const getDelta = (values: number[]): number =>
    Math.max((Math.max(...values) - Math.min(...values)) * MARGIN_FACTOR, STREET_LEVEL_DELTA);
  return {
    latitude: getCentre(latitudes),
    longitude: getCentre(longitudes),
    latitudeDelta: getDelta(latitudes),
    longitudeDelta: getDelta(longitudes),
  };
}

interface VisibleMapProps extends MapViewProps {
  lastRegion: Region | undefined;
  onRegionChange(region: Region): void;
}

function VisibleMap({
  markers,
  focus,
  lastRegion,
  onRegionChange,
  onUserMove,
  onMarkerPress,
}: VisibleMapProps): ReactNode {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && focus) mapRef.current?.animateToRegion(getRegion(focus));
  }, [isReady, focus]);

  // Without a key the Google map crashes the app. Only a development build can lack one.
  if (Platform.OS === 'android' && Constants.expoConfig?.extra?.hasAndroidMapsKey === false) {
    return (
      <EmptyState
        icon="map-outline"
        title={t('map.keyMissing', { setting: 'ANDROID_MAPS_API_KEY' })}
      />
    );
  }
  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={t('map.title')}
      initialRegion={focus ? getRegion(focus) : lastRegion}
      onRegionChangeComplete={onRegionChange}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      toolbarEnabled={false}
      rotateEnabled={false}
      onMapReady={() => setIsReady(true)}
      onPanDrag={onUserMove}
    >
      {/* On Android, inserting a marker before another leaves that one behind, so all remount together. */}
      <Fragment key={markers.map(({ id, tone }) => id + tone).join()}>
        {markers.map(({ id, lat, lng, label, subject, tone }) => (
          <Marker
            key={id}
            coordinate={{ latitude: lat, longitude: lng }}
            anchor={{ x: 0.5, y: 0.5 }}
            title={label}
            onPress={() => onMarkerPress?.(id)}
          >
            <MarkerBadge subject={subject} tone={tone} />
          </Marker>
        ))}
      </Fragment>
    </MapView>
  );
}

/** The native map mishandles being hidden and ignores a change of theme, so both recreate it. */
export function NativeMap(mapProps: MapViewProps): ReactNode {
  const { isDark } = useTheme();
  const [lastRegion, setLastRegion] = useState<Region>();
  return (
    useIsFocused() && (
      <VisibleMap
        key={String(isDark)}
        {...mapProps}
        lastRegion={lastRegion}
        onRegionChange={(region) => setLastRegion(region)}
      />
    )
  );
}
