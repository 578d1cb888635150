import type { Demo } from './cast';

export async function addDocuments(_demo: Demo): Promise<void> {}
