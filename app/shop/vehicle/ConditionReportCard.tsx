import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import type { AreaInspection, ConditionReport, Flaw } from '@/api/generated/endpoints';
import { Card } from '@/components/Card';
import { MediaImage } from '@/components/MediaImage';
import { Row, Stack } from '@/components/Stack';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { INSPECTION_AREAS, type InspectionArea } from '@/components/vehicle/inspectionAreas';
import { colors, radii, spacing } from '@/constants/theme';

export function ConditionReportCard({ report }: { report: ConditionReport | null }) {
  const { t } = useTranslation();
  return (
    <Card title={t('shop.report.title')}>
      {report ? (
        INSPECTION_AREAS.map((area, index) => (
          <Fragment key={area}>
            {index > 0 && <Divider />}
            <AreaResult area={area} inspection={report[area]} />
          </Fragment>
        ))
      ) : (
        <Text color="textSecondary">{t('shop.report.missing')}</Text>
      )}
    </Card>
  );
}

function AreaResult({ area, inspection }: { area: InspectionArea; inspection: AreaInspection }) {
  const { t } = useTranslation();
  const { note, flaws } = inspection;
  return (
    <Stack gap="sm">
      <Row accessible isWrapping style={styles.summary}>
        <Text>{t(`shop.report.area.${area}`)}</Text>
        <ResultChip inspection={inspection} />
      </Row>
      {flaws.length > 0 && note !== '' && (
        <Text variant="secondary" color="textSecondary">
          {note}
        </Text>
      )}
      {flaws.map((flaw, index) => (
        <FlawRow key={index} flaw={flaw} />
      ))}
    </Stack>
  );
}

function ResultChip({ inspection: { is_applicable, note, flaws } }: { inspection: AreaInspection }) {
  const { t } = useTranslation();
  if (!is_applicable) return <StatusChip label={t('shop.report.notApplicable')} tone="neutral" />;
  if (flaws.length > 0)
    return <StatusChip label={t('shop.report.flawCount', { count: flaws.length })} tone="primary" />;
  return <StatusChip label={note || t('shop.report.passed')} tone="success" />;
}

function FlawRow({ flaw }: { flaw: Flaw }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      accessibilityHint={t('shop.report.openPhoto')}
      onPress={() => navigation.navigate('PhotoViewer', { photoKeys: [flaw.photo_key] })}
    >
      <Row gap="md" style={styles.flaw}>
        <MediaImage mediaKey={flaw.photo_key} style={styles.photo} />
        <Text variant="secondary" style={styles.description}>
          {flaw.description}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between' },
  flaw: { padding: spacing.sm, borderRadius: radii.tile, backgroundColor: colors.background },
  photo: { width: 72, height: 56, borderRadius: spacing.sm },
  description: { flex: 1 },
});
