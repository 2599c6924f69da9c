import type { CollectionDefinition } from '../definition';

export const BILLING_COLLECTIONS: readonly CollectionDefinition[] = [];
