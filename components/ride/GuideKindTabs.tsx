import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/SegmentedControl';

import { GUIDE_KINDS, type GuideKind } from './guideKinds';

type Props = { selectedKind: GuideKind; onSelect: (kind: GuideKind) => void };

export function GuideKindTabs({ selectedKind, onSelect }: Props) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      kind="tab"
      label={t('ride.tabs')}
      options={GUIDE_KINDS.map((value) => ({ value, label: t(`ride.tab.${value}`) }))}
      selectedValue={selectedKind}
      onSelect={onSelect}
    />
  );
}
