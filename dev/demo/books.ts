import type { Demo } from './cast';

export async function addBooks(_demo: Demo): Promise<void> {}
