import type { Demo } from './cast';

export async function addTemplates(_demo: Demo): Promise<void> {}
