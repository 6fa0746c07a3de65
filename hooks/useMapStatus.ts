import { useEffect, useState } from 'react';

import { hasMapKey } from '@/services/mapKey';

import { useOffline } from './useOffline';

// The map reports no load error, so tiles that have not come by then count as one.
const TILES_TIMEOUT_MS = 10_000;

export interface MapStatus {
  problem: 'noKey' | 'offline' | 'late' | null;
  onLoaded: () => void;
  retry: () => void;
}

export function useMapStatus(): MapStatus {
  const offline = useOffline();
  const [tiles, setTiles] = useState<'waiting' | 'drawn' | 'late'>('waiting');
  const blocked = !hasMapKey() ? 'noKey' : offline && tiles !== 'drawn' ? 'offline' : null;

  useEffect(() => {
    if (blocked || tiles !== 'waiting') return;
    const timer = setTimeout(() => setTiles('late'), TILES_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [blocked, tiles]);

  return {
    problem: blocked ?? (tiles === 'late' ? 'late' : null),
    onLoaded: () => setTiles('drawn'),
    retry: () => setTiles('waiting'),
  };
}
