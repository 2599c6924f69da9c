import type { CollectionDefinition } from '../definition';

export const LABOR_COLLECTIONS: readonly CollectionDefinition[] = [];
