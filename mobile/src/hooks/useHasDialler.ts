import { useEffect, useState } from 'react';

import { useRuntime } from '../contexts/runtimeContexts';

export function useHasDialler(): boolean {
  const { linkOpener } = useRuntime().services;
  const [hasDialler, setHasDialler] = useState(false);
  useEffect(() => {
    linkOpener.hasDialler().then(setHasDialler, () => setHasDialler(false));
  }, [linkOpener]);
  return hasDialler;
}
