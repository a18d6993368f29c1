import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { InfoRow } from '@/components/InfoRow';

const STEPS = [
  { name: 'describe', icon: 'barcode-scan' },
  { name: 'offer', icon: 'tag-outline' },
  { name: 'pickup', icon: 'truck-outline' },
] as const;

export function HowItWorksCard() {
  const { t } = useTranslation();
  return (
    <Card title={t('sell.howItWorks.title')}>
      {STEPS.map(({ name, icon }) => (
        <InfoRow
          key={name}
          icon={icon}
          title={t(`sell.howItWorks.${name}.title`)}
          description={t(`sell.howItWorks.${name}.description`)}
        />
      ))}
    </Card>
  );
}
