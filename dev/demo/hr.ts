import type { Demo } from './cast';

export async function addHr(_demo: Demo): Promise<void> {}
