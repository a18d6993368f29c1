import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from './Stack';
import { Text } from './Text';

export function Logo() {
  const { t } = useTranslation();
  return (
    <Row>
      <Image source={require('@/assets/logo.png')} accessibilityLabel="" style={styles.mark} />
      <Text variant="price" role="heading" maxFontSizeMultiplier={1.2}>
        {t('common.appName')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  mark: { width: 34, height: 34 },
});
