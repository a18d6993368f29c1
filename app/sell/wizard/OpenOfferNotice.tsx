import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';

export function OpenOfferNotice({ offerId }: { offerId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone="error"
      message={t('sell.errors.offer_already_open')}
      action={
        <Button
          variant="text"
          label={t('sell.wizard.viewOpenOffer')}
          onPress={() => navigation.navigate('Offer', { offerId })}
        />
      }
    />
  );
}
