import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetProfileQuery } from '@/api/generated/endpoints';
import { EmptyState } from '@/components/EmptyState';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { SignInPrompt } from '@/components/SignInPrompt';
import { useIsSignedIn } from '@/hooks/useSession';
import type { RouteAccess } from '@/utils/routes';

/** Replaces a screen that the user may not see. The server enforces access; this explains it. */
export function AccessGate({ access, children }: { access: RouteAccess; children: ReactNode }) {
  const { t } = useTranslation();
  if (!useIsSignedIn()) {
    return (
      <Screen title={t('common.appName')}>
        <SignInPrompt />
      </Screen>
    );
  }
  return access === 'staff' ? <StaffGate>{children}</StaffGate> : children;
}

function StaffGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const query = useGetProfileQuery();
  return (
    <QueryScreen query={query} title={t('staff.title')}>
      {({ role }) =>
        role === 'staff' ? (
          children
        ) : (
          <Screen title={t('staff.title')}>
            <EmptyState icon="lock-outline" title={t('staff.restricted')} message={t('errors.staff_only')} />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
