import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ArticleBody, LinkBlock } from '@/api/generated/endpoints';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { useFeedback } from '@/hooks/useFeedback';

import { Prose } from './Prose';
import { TextList } from './TextList';
import { ZoomableImage } from './ZoomableImage';

export function ArticleView({ blocks }: Pick<ArticleBody, 'blocks'>) {
  return (
    <Stack gap="lg">
      {blocks.map((block, index) => (
        <BlockView key={index} block={block} />
      ))}
    </Stack>
  );
}

function BlockView({ block }: { block: ArticleBody['blocks'][number] }) {
  const { t } = useTranslation();
  switch (block.kind) {
    case 'heading':
      return (
        <Text variant="sectionTitle" role="heading" style={styles.heading}>
          {block.text}
        </Text>
      );
    case 'paragraph':
      return <Prose selectable>{block.text}</Prose>;
    case 'list':
      return <TextList items={block.items} isNumbered={block.is_numbered} />;
    case 'link':
      return <LinkView link={block} />;
    case 'tip':
      return (
        <Stack gap="xs" style={styles.tip}>
          <Row gap="xs">
            <Icon name="lightbulb-on-outline" size={18} color="primaryText" />
            <Text variant="overline" color="primaryText">
              {t('learn.block.tip')}
            </Text>
          </Row>
          <Prose selectable>{block.text}</Prose>
        </Stack>
      );
    case 'image':
      return (
        <Stack gap="sm">
          <ZoomableImage imageKey={block.image_key} label={block.caption} />
          <Text variant="secondary" color="textSecondary" aria-hidden>
            {block.caption}
          </Text>
        </Stack>
      );
  }
}

function LinkView({ link: { label, url } }: { link: LinkBlock }) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  return (
    <Touchable role="link" onPress={() => openURL(url).catch(() => showToast(t('learn.linkFailed')))}>
      <Row gap="md" style={styles.link}>
        <Stack gap="none" isFlexible>
          <Text variant="cardTitle" color="primaryText">
            {label}
          </Text>
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {new URL(url).hostname}
          </Text>
        </Stack>
        <Icon name="open-in-new" color="primaryText" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm, marginBottom: -spacing.sm },
  tip: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.primaryContainer },
  link: { padding: spacing.lg, borderRadius: radii.card, borderWidth: 1, borderColor: colors.divider },
});
