import type { CollectionDefinition } from '../definition';

export const REMINDERS_COLLECTIONS: readonly CollectionDefinition[] = [];
