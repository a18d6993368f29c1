import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Topic } from '@/api/generated/endpoints';
import { colors, radii, spacing } from '@/constants/theme';
import { TOPIC_ICONS, TOPICS } from '@/constants/topics';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_TILE_WIDTH = 130;

type Props = { selectedTopics: Topic[]; onChange: (topics: Topic[]) => void };

/** Two columns of topic tiles, or one column when the text is enlarged. */
export function TopicGrid({ selectedTopics, onChange }: Props) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();

  function toggleTopic(topic: Topic) {
    onChange(
      selectedTopics.includes(topic)
        ? selectedTopics.filter((selectedTopic) => selectedTopic !== topic)
        : [...selectedTopics, topic],
    );
  }

  return (
    <Row gap="md" isWrapping style={styles.grid}>
      {TOPICS.map((topic) => {
        const isSelected = selectedTopics.includes(topic);
        return (
          <Touchable
            key={topic}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={t(`account.topic.${topic}`)}
            onPress={() => toggleTopic(topic)}
            style={[styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }, isSelected && styles.selectedTile]}
          >
            <Icon name={TOPIC_ICONS[topic]} size={26} color="primaryText" />
            <Text variant="cardTitle" style={styles.label}>
              {t(`account.topic.${topic}`)}
            </Text>
            {isSelected && (
              <View style={styles.check}>
                <Icon name="check-circle" size={18} />
              </View>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 68,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  label: { flex: 1 },
  check: { position: 'absolute', top: 6, right: 6 },
});
