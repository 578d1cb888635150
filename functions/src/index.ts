import './core/options';

export * from './account';
export * from './books';
export * from './companies';
export * from './customers';
export * from './documents';
export * from './hr';
export * from './invoices';
export * from './receipts';
export * from './register';
export * from './reports';
export * from './templates';
