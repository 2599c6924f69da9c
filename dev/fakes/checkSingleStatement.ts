/** op-sqlite runs only the first statement of a string, so the stand-ins refuse a second. */
export function checkSingleStatement(sql: string): void {
  if (/;\s*\S/.test(sql.replace(/\bBEGIN\b.*\bEND\b/s, ''))) {
    throw new Error(`sql holds more than one statement: ${sql}`);
  }
}
