export * from './colors';
export * from './geometry';
export * from './typography';
