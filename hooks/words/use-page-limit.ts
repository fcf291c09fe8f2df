import { useState } from 'react';

const PAGE_SIZE = 50;

/** Returns a list's row limit, and a function that adds a page once `loadedCount` reaches it. */
export function usePageLimit(): [limit: number, raiseLimit: (loadedCount?: number) => void] {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const raiseLimit = (loadedCount?: number): void => {
    if (loadedCount === limit) setLimit(limit + PAGE_SIZE);
  };
  return [limit, raiseLimit];
}
