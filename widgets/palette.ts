import { colorsByScheme, type Scheme } from '@/theme/tokens';

type HexColor = `#${string}`;

export type Palette = Record<
  'card' | 'foreground' | 'muted' | 'accent' | 'bar' | 'latestBar' | 'up' | 'down' | 'flat',
  HexColor
>;

function createPalette(scheme: Scheme): Palette {
  const colors = colorsByScheme[scheme];
  return {
    card: colors.card,
    foreground: colors.foreground,
    muted: colors.muted,
    accent: colors.accent,
    bar: colors.accentTint,
    latestBar: colors.accentGraphic,
    up: colors.success,
    down: colors.danger,
    flat: colors.secondary,
  } as Palette;
}

export const palettes = { light: createPalette('light'), dark: createPalette('dark') };
