export * from './icons';
export * from './metrics';
export type { Palette, Tone } from './palette';
export * from './themes';
export * from './typography';
