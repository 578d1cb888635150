export type RegisterError = 'unavailable';
