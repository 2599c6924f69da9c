import { v4, v5 } from 'uuid';

export function createId(): string {
  return v4();
}

/** The UUIDv5 of `name` in the namespace `sourceId`, as the server's `derive_id` computes it. */
export function deriveId(sourceId: string, name: string): string {
  return v5(name, sourceId);
}
