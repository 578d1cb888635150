import type { Demo } from './cast';

export async function addFeed(_demo: Demo): Promise<void> {}
