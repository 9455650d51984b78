import type { Region } from '@pipit/domain/geo';
import { useMemo, useState } from 'react';

interface FollowedRegion {
  region: Region;
  stopFollowing: () => void;
  resumeFollowing: () => void;
}

/** Follows targetRegion until the user pans the map. */
export function useFollowedRegion(targetRegion: Region): FollowedRegion {
  const [camera, setCamera] = useState<{ heldRegion?: Region }>({});
  // Each resumeFollowing call yields a new object, so the map is fitted again even if targetRegion is unchanged.
  const region = useMemo(
    () => camera.heldRegion ?? { ...targetRegion },
    [camera, targetRegion],
  );
  return {
    region,
    stopFollowing: () => setCamera({ heldRegion: region }),
    resumeFollowing: () => setCamera({}),
  };
}
