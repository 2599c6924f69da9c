import { createContext, useContext, type Context } from 'react';

/** A context, and a hook that throws when the provider is missing. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const RequiredContext = createContext<Value | null>(null);
  function useRequiredValue(): Value {
    const value = useContext(RequiredContext);
    if (value === null) {
      throw new Error(`${name} has no provider above this component`);
    }
    return value;
  }
  return [RequiredContext, useRequiredValue];
}
