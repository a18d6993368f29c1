import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OrderPrice, VehicleSummary } from '@/api/generated/endpoints';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useRequireSignIn } from '@/hooks/useSession';
import { formatCents } from '@/utils/money';

import { TradePriceLabel } from '../TradePriceLabel';

type Props = {
  vehicle: VehicleSummary;
  tradePrice: OrderPrice | undefined;
  /** The trade-in that `tradePrice` includes, which checkout starts with. */
  tradeOfferId: string | undefined;
};

export function BuyBar({ vehicle: { id, status, price_cents }, tradePrice, tradeOfferId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  return (
    <BottomBar>
      <Row gap="lg" isWrapping>
        <View accessible style={styles.price}>
          <Text variant="screenTitle">{formatCents(price_cents)}</Text>
          {tradePrice ? (
            <TradePriceLabel price={tradePrice} />
          ) : (
            <Text variant="captionStrong" color="success">
              {t('shop.vehicle.noFeesFreeDelivery')}
            </Text>
          )}
        </View>
        <Button
          label={status === 'listed' ? t('shop.vehicle.buy') : t(`shop.unavailable.${status}.label`)}
          isDisabled={status !== 'listed'}
          onPress={() => requireSignIn(() => navigation.navigate('Checkout', { vehicleId: id, tradeOfferId }))}
          style={styles.button}
        />
      </Row>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  price: { flexShrink: 1 },
  button: { flexGrow: 1 },
});
