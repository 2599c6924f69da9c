import type { CollectionDefinition } from '../definition';

export const MESSAGING_COLLECTIONS: readonly CollectionDefinition[] = [];
