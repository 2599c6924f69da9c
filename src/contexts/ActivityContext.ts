import { createContext } from 'react';

/** Records user activity for the automatic lock. Typing on a keyboard produces no touch event. */
export const ActivityContext = createContext<() => void>(() => undefined);
