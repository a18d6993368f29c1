import { useTranslation } from 'react-i18next';

import type { InfographicBody } from '@/api/generated/endpoints';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';

import { TitledText } from './TitledText';
import { ZoomableImage } from './ZoomableImage';

export function InfographicView({ infographic, title }: { infographic: InfographicBody; title: string }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xl">
      {infographic.image_key ? (
        <Stack gap="sm">
          <Row gap="xs">
            <Icon name="magnify-plus-outline" size={18} color="textSecondary" />
            <Text variant="secondary" color="textSecondary">
              {t('learn.infographic.zoomHint')}
            </Text>
          </Row>
          <ZoomableImage imageKey={infographic.image_key} label={title} />
        </Stack>
      ) : null}
      <TitledText title={t('learn.infographic.description')} text={infographic.description} />
    </Stack>
  );
}
