import { Suspense, lazy, useEffect, useState, type ReactElement } from 'react';
import { LoadingState } from '../src/components/common/States';
import { PasswordScreen } from './account/PasswordScreen';
import { SignInScreen } from './account/SignInScreen';
import { readStoredToken, storeToken } from './services/tokenStorage';

/** Sign-in does not wait for the signed-in pages, which download while it is shown. */
const sessionModule = import('./PortalSession');
const PortalSession = lazy(async () => ({ default: (await sessionModule).PortalSession }));

function readLinkToken(): string | null {
  return new URLSearchParams(location.hash.slice(1)).get('token');
}

/** Chooses between an emailed link, sign-in and a signed-in client's pages. */
export function PortalApp(): ReactElement {
  const [linkToken, setLinkToken] = useState(readLinkToken);
  const [token, setToken] = useState(readStoredToken);
  useEffect(() => {
    const followLink = (): void => setLinkToken(readLinkToken());
    window.addEventListener('hashchange', followLink);
    return () => window.removeEventListener('hashchange', followLink);
  }, []);

  function changeSession(nextToken: string | null): void {
    history.replaceState(null, '', location.pathname);
    storeToken(nextToken);
    setLinkToken(null);
    setToken(nextToken);
  }

  if (linkToken) {
    return <PasswordScreen key={linkToken} linkToken={linkToken} onDone={changeSession} />;
  }
  return token ? (
    <Suspense fallback={<LoadingState />}>
      <PortalSession key={token} token={token} onEnd={() => changeSession(null)} />
    </Suspense>
  ) : (
    <SignInScreen onSignedIn={changeSession} />
  );
}
