import { t } from 'i18next';

import { limits } from '@/api/generated/limits';
import type { IconName } from '@/constants/icons';

export const { minItems: MIN_PHOTO_COUNT, maxItems: MAX_PHOTO_COUNT } = limits.OfferCreate.photo_keys;

export const GUIDED_SLOTS = [
  { name: 'rightSide', icon: 'arrow-right-bold-outline' },
  { name: 'front', icon: 'car-light-high' },
  { name: 'leftSide', icon: 'arrow-left-bold-outline' },
  { name: 'odometer', icon: 'speedometer' },
  { name: 'damage', icon: 'magnify' },
] as const satisfies { name: string; icon: IconName }[];

export function formatSlotLabel(slotIndex: number): string {
  const slot = GUIDED_SLOTS[slotIndex];
  return slot ? t(`sell.wizard.photos.slot.${slot.name}`) : t('photos.numbered', { position: slotIndex + 1 });
}

/** Returns the free slots in the order that several picked photos fill them: from `startIndex` on, then the earlier ones. */
export function listFreeSlots(usedSlots: number[], startIndex: number): number[] {
  const slots = Array.from({ length: MAX_PHOTO_COUNT }, (_, offset) => (startIndex + offset) % MAX_PHOTO_COUNT);
  return slots.filter((slotIndex) => !usedSlots.includes(slotIndex));
}
