import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import type { ScreenProps } from '@/utils/routes';

import { QueueSummary } from './queue/QueueSummary';
import { useWorkQueue } from './queue/useWorkQueue';

const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

const SECTIONS = [
  { route: 'StaffInventory', icon: 'motorbike' },
  { route: 'StaffOffers', icon: 'tag-outline' },
  { route: 'StaffOrders', icon: 'package-variant-closed' },
  { route: 'StaffFinance', icon: 'bank-outline' },
  { route: 'StaffInbox', icon: 'message-outline' },
  { route: 'StaffLedger', icon: 'cash-multiple' },
  { route: 'StaffImport', icon: 'file-upload-outline' },
  { route: 'StaffContent', icon: 'book-open-variant-outline' },
  { route: 'StaffRide', icon: 'map-outline' },
] as const;

export function ConsoleScreen({ navigation }: ScreenProps<'StaffConsole'>) {
  const { t } = useTranslation();
  const query = useWorkQueue();
  const tileWidth = useWindowDimensions().fontScale > MAX_THREE_COLUMN_FONT_SCALE ? '45%' : '30%';

  return (
    <Screen
      title={t('staff.title')}
      onRefresh={query.refetch}
      headerAction={
        <IconButton icon="magnify" label={t('staff.search.title')} onPress={() => navigation.navigate('StaffSearch')} />
      }
    >
      <QueueSummary query={query} />
      <Text variant="sectionTitle" role="heading">
        {t('staff.manage')}
      </Text>
      <Row isWrapping style={styles.tiles}>
        {SECTIONS.map(({ route, icon }) => (
          <Card key={route} onPress={() => navigation.navigate(route)} style={[styles.tile, { flexBasis: tileWidth }]}>
            <Icon name={icon} size={26} color="primaryText" />
            <Text variant="secondaryStrong" align="center">
              {t(`staff.sections.${route}.title`)}
            </Text>
          </Card>
        ))}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
