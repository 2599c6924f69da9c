import type { CollectionDefinition } from '../definition';

export const FILES_COLLECTIONS: readonly CollectionDefinition[] = [];
