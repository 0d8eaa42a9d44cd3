export { createNavigationTheme } from './library-themes';
export * from './palette';
export * from './ThemeProvider';
export * from './tokens';
export * from './typography';
export { usePalette } from './usePalette';
export * from './useStyles';
