/** Lets pending touches and renders run between the steps of a long export. */
export function yieldToInterface(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
