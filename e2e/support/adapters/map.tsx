import { createElement } from 'react';
import { Pressable } from 'react-native';

import type { MapAdapter, MapViewProps } from '@/device/map';

/** Read what is drawn from `screen.getByLabelText(label).props`, and tap with `fireEvent.press(map, coordinates)`. */
function MapView({ label, markers, segments, onMarkerPress, onPress }: MapViewProps) {
  return createElement(
    'View',
    { 'aria-label': label, markers, segments, onPress },
    markers.map((marker) => (
      <Pressable
        key={marker.id}
        role="button"
        aria-label={`Pin: ${marker.label}`}
        onPress={() => onMarkerPress?.(marker.id)}
      />
    )),
  );
}

export function createMap(): MapAdapter {
  return { MapView };
}
