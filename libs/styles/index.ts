export * from './artwork';
export * from './colors';
export * from './metrics';
export * from './theme';
export * from './themeContext';
export * from './typography';
