import type { common as romanian } from '../ro/common';
import type { Translation } from '../Translation';

export const common: Translation<typeof romanian> = {};
