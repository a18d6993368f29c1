import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { cardShadow, colors, radii, sizes, spacing } from '@/constants/theme';

import { GUIDE_KINDS, type GuideKind } from './guideKinds';

type Props = { selectedKind: GuideKind; onSelect: (kind: GuideKind) => void };

export function GuideKindTabs({ selectedKind, onSelect }: Props) {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={styles.tabs}>
      {GUIDE_KINDS.map((kind) => {
        const isSelected = kind === selectedKind;
        return (
          <Touchable key={kind} role="tab" aria-selected={isSelected} onPress={() => onSelect(kind)} style={styles.tab}>
            <View style={[styles.pill, isSelected && styles.selected]}>
              <Text
                variant="secondaryStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={1.5}
                numberOfLines={1}
              >
                {t(`ride.tab.${kind}`)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.background },
  tab: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  pill: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  selected: { backgroundColor: colors.surface, boxShadow: cardShadow },
});
