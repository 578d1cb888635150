import type { Demo } from './cast';

export async function addCustomers(_demo: Demo): Promise<void> {}
