import { useTranslation } from 'react-i18next';

import type { DeductionDetail } from '@/api/generated/endpoints';
import { Card } from '@/components/Card';
import { ReceiptRow } from '@/components/ReceiptRow';
import { Stack } from '@/components/Stack';
import { formatCents } from '@/utils/money';

import { PhotoStrip } from './PhotoStrip';

export function DeductionsCard({ deductions }: { deductions: DeductionDetail[] }) {
  const { t } = useTranslation();
  if (deductions.length === 0) return null;
  return (
    <Card title={t('sell.deductionsTitle')}>
      {deductions.map((deduction, index) => (
        <Stack key={index} gap="sm">
          <ReceiptRow label={deduction.description} value={formatCents(-deduction.amount_cents)} />
          <PhotoStrip photoKeys={deduction.photo_keys} />
        </Stack>
      ))}
    </Card>
  );
}
