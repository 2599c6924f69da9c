import type { CollectionDefinition } from '../definition';

export const HISTORY_COLLECTIONS: readonly CollectionDefinition[] = [];
