export * from './icons';
export * from './metrics';
export type { Tone } from './palette';
export * from './themes';
export * from './typography';
