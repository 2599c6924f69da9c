import { createContext } from 'react';

/** True while the lock screen covers a subtree. A native modal would show above that screen. */
export const CoveredContext = createContext(false);
