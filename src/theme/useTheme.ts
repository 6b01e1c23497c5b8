import { createContext, use } from 'react';

import { colorsByScheme, type ColorName, type Scheme } from './tokens';

export const SchemeContext = createContext<Scheme>('light');

export function useTheme(): { scheme: Scheme; colors: Record<ColorName, string> } {
  const scheme = use(SchemeContext);
  return { scheme, colors: colorsByScheme[scheme] };
}
