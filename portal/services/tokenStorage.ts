const TOKEN_KEY = 'portalToken';

/** Session storage survives a reload and ends with the tab, which suits a shared computer. */
export function readStoredToken(): string | null {
  return sessionStorage.getItem(TOKEN_KEY);
}

export function storeToken(token: string | null): void {
  if (token === null) {
    sessionStorage.removeItem(TOKEN_KEY);
  } else {
    sessionStorage.setItem(TOKEN_KEY, token);
  }
}
