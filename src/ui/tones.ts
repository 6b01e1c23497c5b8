import type { ColorName } from '@/theme';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, Record<'text' | 'tint' | 'fill' | 'onFill', ColorName>> = {
  neutral: { text: 'secondary', tint: 'inset', fill: 'foreground', onFill: 'card' },
  accent: { text: 'accent', tint: 'accentTint', fill: 'accentFill', onFill: 'white' },
  success: { text: 'success', tint: 'successTint', fill: 'successFill', onFill: 'card' },
  warning: { text: 'warning', tint: 'warningTint', fill: 'warningFill', onFill: 'black' },
  danger: { text: 'danger', tint: 'dangerTint', fill: 'dangerFill', onFill: 'white' },
};

export const TONE_ICONS = {
  neutral: 'information-circle-outline',
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
} as const;
