import type { CollectionDefinition } from '../definition';

export const PAPERWORK_COLLECTIONS: readonly CollectionDefinition[] = [];
