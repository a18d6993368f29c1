import Constants from 'expo-constants';
import { type ComponentType, Fragment, useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMapView, { type LatLng, type MapPressEvent, Marker, Polyline } from 'react-native-maps';

import {
  MARKER_IMAGES,
  type MarkerKind,
  ORIGIN_IMAGE,
  REGION_MARGIN_FACTOR,
  ROUTE_STROKES,
} from '@/constants/mapMarkers';
import { colors } from '@/constants/theme';
import type { Coordinates, Region } from '@/utils/geo';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

type MapMarker = { id: string; kind: MarkerKind; label: string; coordinates: Coordinates; isSelected?: boolean };

export type MapViewProps = {
  label: string;
  /** The map moves to the region whenever its values change. In between, the user moves it freely. */
  region: Region;
  markers: MapMarker[];
  segments?: Coordinates[][];
  origin?: Coordinates;
  /** The heights of whatever covers the top and the bottom of the map. */
  insets?: { top: number; bottom: number };
  isInteractive?: boolean;
  onMarkerPress?: (id: string) => void;
  onPress?: (coordinates: Coordinates) => void;
};

/** `MapView` fills its parent. It is null in a build that cannot show maps. */
export type MapAdapter = { MapView: ComponentType<MapViewProps> | null };

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function MapView({
  label,
  region: { center, latSpan, lngSpan },
  markers,
  segments = [],
  origin,
  insets,
  isInteractive = true,
  onMarkerPress,
  onPress,
}: MapViewProps) {
  const mapRef = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);
  const nativeRegion = useMemo(
    () => ({
      latitude: center.lat,
      longitude: center.lng,
      latitudeDelta: Math.min(latSpan * REGION_MARGIN_FACTOR, 90),
      longitudeDelta: Math.min(lngSpan * REGION_MARGIN_FACTOR, 180),
    }),
    [center.lat, center.lng, latSpan, lngSpan],
  );

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(nativeRegion);
  }, [isReady, nativeRegion]);

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent) {
    if (action !== 'marker-press') onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <NativeMapView
      ref={mapRef}
      aria-label={label}
      initialRegion={nativeRegion}
      // Google Maps cannot take padding until it has loaded.
      mapPadding={isReady && insets ? { ...insets, left: 0, right: 0 } : undefined}
      onMapReady={() => setIsReady(true)}
      onPress={handlePress}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      userInterfaceStyle="light"
      style={StyleSheet.absoluteFill}
    >
      {segments.map((segment, segmentIndex) => (
        <Fragment key={segmentIndex}>
          {ROUTE_STROKES.map(({ color, width }, strokeIndex) => (
            <Polyline
              key={color}
              coordinates={segment.map(convertToLatLng)}
              strokeColor={colors[color]}
              strokeWidth={width}
              zIndex={strokeIndex}
            />
          ))}
        </Fragment>
      ))}
      {origin && <Marker coordinate={convertToLatLng(origin)} image={ORIGIN_IMAGE} anchor={CENTER_ANCHOR} />}
      {markers.map(({ id, kind, label: markerLabel, coordinates, isSelected }) => (
        <Marker
          key={id}
          accessibilityLabel={markerLabel}
          coordinate={convertToLatLng(coordinates)}
          image={MARKER_IMAGES[kind][isSelected ? 'selected' : 'normal']}
          anchor={CENTER_ANCHOR}
          zIndex={isSelected ? 2 : 1}
          stopPropagation
          onPress={() => onMarkerPress?.(id)}
        />
      ))}
    </NativeMapView>
  );
}

// Google Maps crashes the app when it is shown without a key.
const isAvailable = Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

export const map: MapAdapter = { MapView: isAvailable ? MapView : null };
