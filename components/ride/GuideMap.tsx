import { useTranslation } from 'react-i18next';

import { useDevice } from '@/device';
import { calculateRegion, convertToSegments, type Coordinates, type RoutePoints } from '@/utils/geo';

import type { GuideKind } from './guideKinds';

export type MappedGuide = Coordinates & { title: string; route_points?: RoutePoints | null };

type Props = { guide: MappedGuide; kind: GuideKind; isInteractive?: boolean };

/** Fills its parent with the pin of one event or place, and its line if it has one. */
export function GuideMap({ guide, kind, isInteractive }: Props) {
  const { t } = useTranslation();
  const { MapView } = useDevice().map;
  if (!MapView) return null;

  const coordinates = { lat: guide.lat, lng: guide.lng };
  const segments = convertToSegments(guide.route_points ?? []);
  return (
    <MapView
      label={t('ride.mapOf', { title: guide.title })}
      region={calculateRegion([coordinates, ...segments.flat()])}
      markers={[{ id: 'pin', kind, label: guide.title, coordinates, isSelected: true }]}
      segments={segments}
      isInteractive={isInteractive}
    />
  );
}
