import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` just after the content around it, in a render that a tap can interrupt. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
