import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { Card } from '@/components/Card';
import { InfoRow } from '@/components/InfoRow';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/utils/routes';

const SECTIONS = [
  { route: 'StaffInventory', icon: 'motorbike' },
  { route: 'StaffOffers', icon: 'tag-outline' },
  { route: 'StaffOrders', icon: 'package-variant-closed' },
  { route: 'StaffFinance', icon: 'bank-outline' },
  { route: 'StaffInbox', icon: 'message-outline' },
  { route: 'StaffContent', icon: 'book-open-variant-outline' },
  { route: 'StaffRide', icon: 'map-outline' },
] as const;

export function ConsoleScreen({ navigation }: ScreenProps<'StaffConsole'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('staff.title')}>
      <Card>
        {SECTIONS.map(({ route, icon }, index) => (
          <Fragment key={route}>
            {index > 0 && <Divider />}
            <InfoRow
              icon={icon}
              title={t(`staff.sections.${route}.title`)}
              description={t(`staff.sections.${route}.description`)}
              onPress={() => navigation.navigate(route)}
            />
          </Fragment>
        ))}
      </Card>
    </Screen>
  );
}
