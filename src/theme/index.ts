export * from './AppTheme';
export * from './colors';
export * from './layout';
export * from './stepColors';
export * from './typography';
export * from './useThemedStyles';
