import { type MouseEvent, useState } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';

import { MARKER_IMAGES, ORIGIN_IMAGE, REGION_MARGIN_FACTOR, ROUTE_STROKES } from '@/constants/mapMarkers';
import { colors } from '@/constants/theme';
import type { MapAdapter, MapViewProps } from '@/device/map';
import type { Coordinates, Region } from '@/utils/geo';

const MARKER_SIZE = 44;
const ORIGIN_SIZE = 26;

function createProjection(
  { center, latSpan, lngSpan }: Region,
  width: number,
  visibleTop: number,
  visibleBottom: number,
) {
  const height = visibleBottom - visibleTop;
  const centerTop = visibleTop + height / 2;
  const lngScale = Math.cos((center.lat * Math.PI) / 180);
  const pixelsPerDegree = Math.min(height / latSpan, width / (lngSpan * lngScale)) / REGION_MARGIN_FACTOR;
  return {
    convertToPixels: ({ lat, lng }: Coordinates) => ({
      left: width / 2 + (lng - center.lng) * lngScale * pixelsPerDegree,
      top: centerTop - (lat - center.lat) * pixelsPerDegree,
    }),
    convertToCoordinates: (left: number, top: number): Coordinates => ({
      lat: center.lat - (top - centerTop) / pixelsPerDegree,
      lng: center.lng + (left - width / 2) / (lngScale * pixelsPerDegree),
    }),
  };
}

/** Invented terrain: the preview has no tile service. */
function Backdrop() {
  return (
    <svg width="100%" height="100%" viewBox="0 0 390 620" preserveAspectRatio="xMidYMid slice">
      <rect width="390" height="620" fill="#E6EEDF" />
      <path
        fill="#DAE7D0"
        d="M210 0c-30 50 10 90 70 84s80 40 110 36V0zM0 270c50-40 130-10 120 44S40 360 0 392zM270 300c40-36 96-14 84 30s-118 14-84-30z"
      />
      <path stroke="#BBD7EE" strokeWidth="12" d="M-10 420c110-50 220 46 410-16" />
      <path
        stroke="#FFFFFF"
        strokeWidth="2.5"
        d="M68 220c80 30 150-30 332 10M170 104c20 90-20 160 30 250s110 70 108 100M-10 520c120-30 230 30 410-10"
      />
      <path
        stroke="#FFFFFF"
        strokeWidth="6"
        d="M62-10c22 200-36 380 56 640M-10 130c110 10 220-74 410-8M400 300c-96 30-110 150-90 330"
      />
    </svg>
  );
}

function MapView({
  label,
  region,
  markers,
  segments = [],
  origin,
  insets = { top: 0, bottom: 0 },
  onMarkerPress,
  onPress,
}: MapViewProps) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { convertToPixels, convertToCoordinates } = createProjection(
    region,
    size.width,
    insets.top,
    size.height - insets.bottom,
  );
  const lines = segments.map((segment) => segment.map(convertToPixels).map(({ left, top }) => `${left},${top}`));

  function handleClick({ clientX, clientY, currentTarget }: MouseEvent) {
    const { left, top } = currentTarget.getBoundingClientRect();
    onPress?.(convertToCoordinates(clientX - left, clientY - top));
  }

  return (
    <View onLayout={(event) => setSize(event.nativeEvent.layout)} style={styles.map}>
      <svg role="img" aria-label={label} width="100%" height="100%" fill="none" onClick={handleClick}>
        <Backdrop />
        {ROUTE_STROKES.map(({ color, width }) => (
          <g key={color} stroke={colors[color]} strokeWidth={width} strokeLinecap="round" strokeLinejoin="round">
            {lines.map((points, index) => (
              <polyline key={index} points={points.join(' ')} />
            ))}
          </g>
        ))}
      </svg>
      {origin && <Image source={ORIGIN_IMAGE} alt="" style={[styles.origin, convertToPixels(origin)]} />}
      {markers.map(({ id, kind, label: markerLabel, coordinates, isSelected }) => {
        const style = [styles.marker, convertToPixels(coordinates), isSelected && styles.selected];
        const image = (
          <Image source={MARKER_IMAGES[kind][isSelected ? 'selected' : 'normal']} alt="" style={styles.image} />
        );
        return onMarkerPress ? (
          <Pressable key={id} role="button" aria-label={markerLabel} onPress={() => onMarkerPress(id)} style={style}>
            {image}
          </Pressable>
        ) : (
          <View key={id} style={style}>
            {image}
          </View>
        );
      })}
    </View>
  );
}

export const map: MapAdapter = { MapView };

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  origin: { position: 'absolute', width: ORIGIN_SIZE, height: ORIGIN_SIZE, margin: -ORIGIN_SIZE / 2 },
  marker: { position: 'absolute', margin: -MARKER_SIZE / 2 },
  selected: { zIndex: 1 },
  image: { width: MARKER_SIZE, height: MARKER_SIZE },
});
