import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useTransition } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { IconButton } from '@/components/IconButton';
import type { GuideKind } from '@/components/ride/guideKinds';
import type { MappedGuide } from '@/components/ride/GuideMap';
import type { OverviewProps } from '@/components/ride/GuideOverview';
import { formatDistance } from '@/components/ride/guideText';
import { Screen } from '@/components/Screen';
import { useSharing } from '@/hooks/useSharing';
import { calculateDistanceToRouteMiles, convertToSegments } from '@/utils/geo';

import { OpenInMapsButton } from './OpenInMapsButton';
import { useHasRoomForTwoButtons } from './useHasRoomForTwoButtons';
import { type Origin, useOrigin } from './useOrigin';

const MIME_TYPES = { gpx: 'application/gpx+xml', ics: 'text/calendar' };

type Props = {
  guide: MappedGuide;
  kind: GuideKind;
  /** The deep link path, which is also the API path. */
  path: string;
  fileExport?: keyof typeof MIME_TYPES;
  onRefresh: () => unknown;
  children: (overviewProps: OverviewProps) => ReactNode;
};

/** The frame and actions that an event's screen and a place's screen share. */
export function GuideScreen({ guide, kind, path, fileExport, onRefresh, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareLink, shareFile } = useSharing();
  const { origin } = useOrigin();
  const hasRoomForButtons = useHasRoomForTwoButtons();
  const [isExporting, startExport] = useTransition();

  function describeDistance({ coordinates, zip }: Origin) {
    const segments = convertToSegments(guide.route_points ?? [[[guide.lat, guide.lng]]]);
    return formatDistance(calculateDistanceToRouteMiles(coordinates, segments), zip);
  }

  const exportButton = fileExport && (
    <Button
      variant="outline"
      label={t(`ride.export.${fileExport}`)}
      isLoading={isExporting}
      requiresNetwork
      onPress={() =>
        startExport(() => shareFile(`/${path}/${fileExport}`, `${guide.title}.${fileExport}`, MIME_TYPES[fileExport]))
      }
    />
  );

  return (
    <Screen
      title={t(`ride.kind.${kind}`)}
      onRefresh={onRefresh}
      headerAction={
        <IconButton
          icon="share-variant-outline"
          label={t('common.share')}
          onPress={() => shareLink(guide.title, path)}
        />
      }
      footer={
        <ButtonRow>
          {hasRoomForButtons && exportButton}
          <OpenInMapsButton guide={guide} />
        </ButtonRow>
      }
    >
      {children({
        distanceText: origin ? describeDistance(origin) : undefined,
        onExpandMap: () => navigation.navigate('GuideMap', { guide, kind }),
      })}
      {!hasRoomForButtons && exportButton}
    </Screen>
  );
}
