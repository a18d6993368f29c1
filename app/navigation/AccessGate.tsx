import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetProfileQuery } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { RowsSkeleton } from '@/components/Skeleton';
import { useIsSignedIn } from '@/hooks/useSession';
import type { RouteAccess, RouteName } from '@/utils/routes';

import { SignedOutScreen } from './SignedOutScreen';

type Props = { routeName: RouteName; access: RouteAccess; children: ReactNode };

/** Replaces a screen that the user may not see. The server enforces access; this explains it. */
export function AccessGate({ routeName, access, children }: Props) {
  if (!useIsSignedIn()) return <SignedOutScreen routeName={routeName} />;
  return access === 'staff' ? <StaffGate>{children}</StaffGate> : children;
}

function StaffGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetProfileQuery();
  return (
    <QueryScreen query={query} title={t('staff.title')} skeleton={<RowsSkeleton rowCount={3} />}>
      {({ role }) =>
        role === 'staff' ? (
          children
        ) : (
          <Screen title={t('staff.title')}>
            <EmptyState icon="lock-outline" title={t('staff.restricted')} message={t('errors.staff_only')}>
              <Button variant="outline" label={t('common.goBack')} onPress={navigation.goBack} />
            </EmptyState>
          </Screen>
        )
      }
    </QueryScreen>
  );
}
