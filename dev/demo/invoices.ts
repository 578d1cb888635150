import type { Demo } from './cast';

export async function addInvoices(_demo: Demo): Promise<void> {}
