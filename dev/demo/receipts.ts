import type { Demo } from './cast';

export async function addReceipts(_demo: Demo): Promise<void> {}
