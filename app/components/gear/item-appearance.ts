import type { Category } from '@kitwarden/contract/categories';
import type { ItemStatus } from '@kitwarden/contract/status';
import type { BadgeProps } from '../common/badge';
import type { IconName } from '../common/icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  camera: 'camera',
  lens: 'lens',
  drone: 'drone',
  audio: 'microphone',
  lighting: 'lightbulb',
  accessory: 'sd-card',
  other: 'cube',
};

export const STATUS_BADGES: Record<ItemStatus, Omit<BadgeProps, 'label'>> = {
  active: { icon: 'circle-check', color: 'accent' },
  lent: { icon: 'handshake', color: 'info' },
  lost: { icon: 'circle-question', color: 'warning' },
  stolen: { icon: 'triangle-exclamation', color: 'dangerFill', filled: true },
  transferPending: { icon: 'right-left', color: 'transfer' },
};
