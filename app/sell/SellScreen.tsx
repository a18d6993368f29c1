import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { type OfferKind, useListOffersQuery } from '@/api/generated/endpoints';
import { Columns } from '@/components/Columns';
import { NotificationButton } from '@/components/NotificationButton';
import { TabScreen } from '@/components/TabScreen';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useIsSignedIn } from '@/hooks/useSession';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { draftValuesChanged, selectHasSellDraft } from '@/store/sellDraftSlice';

import { DraftCard } from './DraftCard';
import { HowItWorksCard } from './HowItWorksCard';
import { KindTile } from './KindTile';
import { RecentOffers } from './RecentOffers';
import { SellBanner } from './SellBanner';

const RECENT_OFFER_COUNT = 5;

export function SellScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isSignedIn = useIsSignedIn();
  const hasDraft = useAppSelector(selectHasSellDraft);
  const query = useListOffersQuery({ limit: RECENT_OFFER_COUNT }, { skip: !isSignedIn });
  const isOffline = useIsOffline();
  const showsOffers = query.currentData ? query.currentData.items.length > 0 : isSignedIn && !isOffline;

  function openWizard(kind: OfferKind) {
    dispatch(draftValuesChanged({ kind }));
    navigation.navigate('SellWizard');
  }

  return (
    <TabScreen
      title={t('sell.title')}
      headerAction={<NotificationButton />}
      onRefresh={isSignedIn ? query.refetch : undefined}
    >
      <SellBanner />
      {hasDraft ? (
        <DraftCard />
      ) : (
        <Columns gap="md">
          <KindTile kind="sell" onPress={() => openWizard('sell')} />
          <KindTile kind="trade" onPress={() => openWizard('trade')} />
        </Columns>
      )}
      {showsOffers ? <RecentOffers query={query} /> : <HowItWorksCard />}
    </TabScreen>
  );
}
