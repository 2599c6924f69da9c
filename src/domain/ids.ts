import { v5, v7 } from 'uuid';

/** Ids ordered by time append to an index instead of rewriting pages all over it. */
export function createId(): string {
  return v7();
}

/** The UUIDv5 of `name` in the namespace `sourceId`, as the server's `derive_id` computes it. */
export function deriveId(sourceId: string, name: string): string {
  return v5(name, sourceId);
}
