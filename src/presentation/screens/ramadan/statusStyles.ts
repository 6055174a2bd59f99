import type { FastStatus } from '../../../core/ramadan/ramadanSchemas';
import type { Tone } from '../../components/IconTile';

export const STATUS_STYLES: Record<FastStatus, { icon: string; tone: Tone }> = {
  FASTED: { icon: 'check', tone: 'primary' },
  MISSED: { icon: 'rotate-left', tone: 'accent' },
  EXEMPT: { icon: 'minus', tone: 'neutral' },
  MAKEUP_DONE: { icon: 'check-double', tone: 'primary' },
};
