export * from './getStyle';
export * from './metrics';
export * from './ThemeContext';
export * from './typography';
