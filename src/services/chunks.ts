import { yieldToInterface } from './export/yieldToInterface';

const CHUNK_SIZE = 500;

/** Receives the completed share of the work, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Calls `process` on consecutive slices of `items`, and lets the screen draw between them. */
export async function processInChunks<Item, Result>(
  items: readonly Item[],
  process: (chunk: Item[]) => Result | Promise<Result>,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += CHUNK_SIZE) {
    onProgress?.(start / items.length);
    await yieldToInterface();
    results.push(await process(items.slice(start, start + CHUNK_SIZE)));
  }
  return results;
}
