import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { SignInPrompt } from '@/components/SignInPrompt';
import type { RouteName } from '@/utils/routes';

const SUBJECTS = {
  account: { icon: 'account-outline', screenTitleKey: 'tabs.Account' },
  checkout: { icon: 'motorbike', screenTitleKey: 'checkout.title' },
  messages: { icon: 'message-outline', screenTitleKey: 'messages.title' },
  notifications: { icon: 'bell-outline', screenTitleKey: 'notifications.title' },
  offers: { icon: 'tag-outline', screenTitleKey: 'orders.list.title' },
  orders: { icon: 'package-variant-closed', screenTitleKey: 'orders.list.title' },
  savedSearches: { icon: 'magnify', screenTitleKey: 'shop.alerts.title' },
  savedVehicles: { icon: 'heart-outline', screenTitleKey: 'shop.saved.title' },
} as const;

const ROUTE_SUBJECTS: Partial<Record<RouteName, keyof typeof SUBJECTS>> = {
  Checkout: 'checkout',
  CheckoutFinancing: 'checkout',
  DeleteAccount: 'account',
  EditProfile: 'account',
  Financing: 'orders',
  Notifications: 'notifications',
  Offer: 'offers',
  OfferPaperwork: 'offers',
  Order: 'orders',
  OrderDeposit: 'orders',
  OrderDocuments: 'orders',
  OrderRefund: 'orders',
  Orders: 'orders',
  SavedSearch: 'savedSearches',
  SavedSearches: 'savedSearches',
  SavedVehicles: 'savedVehicles',
  Thread: 'messages',
  Threads: 'messages',
};

/** Tells a guest what signing in would show on the route. A route without a subject gets the generic prompt. */
export function SignedOutScreen({ routeName }: { routeName: RouteName }) {
  const { t } = useTranslation();
  const subject = ROUTE_SUBJECTS[routeName];
  if (!subject) {
    return (
      <Screen title={t('common.appName')}>
        <SignInPrompt />
      </Screen>
    );
  }
  const { icon, screenTitleKey } = SUBJECTS[subject];
  return (
    <Screen title={t(screenTitleKey)}>
      <SignInPrompt icon={icon} title={t(`auth.prompt.subject.${subject}`)} />
    </Screen>
  );
}
