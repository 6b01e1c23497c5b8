export { ThemeProvider, type SchemePreference } from './ThemeProvider';
export { ThemeVariables } from './ThemeVariables';
export * from './tokens';
export { useAppFonts } from './useAppFonts';
export { useTheme } from './useTheme';
