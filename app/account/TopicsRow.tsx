import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { InfoRow } from '@/components/InfoRow';
import { usePreferences } from '@/hooks/usePreferences';

export function TopicsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const topicNames = usePreferences().topics.map((topic) => t(`account.topic.${topic}`));
  return (
    <InfoRow
      icon="star-outline"
      title={t('account.topics.title')}
      description={topicNames.join(', ') || t('account.topics.none')}
      onPress={() => navigation.navigate('Topics')}
    />
  );
}
