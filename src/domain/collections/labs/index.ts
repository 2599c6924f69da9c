import type { CollectionDefinition } from '../definition';

export const LABS_COLLECTIONS: readonly CollectionDefinition[] = [];
