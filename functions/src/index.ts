import './core/options';

export * from './account';
export * from './books';
export * from './companies';
export * from './customers';
export * from './documents';
export * from './feed';
export * from './firms';
export * from './hr';
export * from './invoices';
export * from './notifications';
export * from './receipts';
export * from './register';
export * from './reports';
export * from './settings';
export * from './templates';
