import type { CollectionDefinition } from '../definition';
import { ATTACHMENTS } from './attachments';

export const FILES_COLLECTIONS: readonly CollectionDefinition[] = [ATTACHMENTS];
