import type { IconName } from './icons';

export const TOPIC_ICONS = {
  diy: 'wrench-outline',
  touring: 'road-variant',
  sport: 'flag-checkered',
  cruisers: 'motorbike',
  off_road: 'atv',
  gear: 'racing-helmet',
  safety: 'shield-check-outline',
  new_riders: 'school-outline',
} as const satisfies Record<string, IconName>;

export const TOPICS = Object.keys(TOPIC_ICONS) as (keyof typeof TOPIC_ICONS)[];
