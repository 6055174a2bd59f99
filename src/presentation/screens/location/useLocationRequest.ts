import { useEffect, useRef, useState } from 'react';

import type { Location } from '../../../core/settings/settingsSchema';
import { findCurrentLocation } from '../../../domain/location/findCurrentLocation';
import type { PositionFailure } from '../../../domain/services/LocationProvider';
import { useServices } from '../../hooks/useServices';

interface LocationRequest {
  isLocating: boolean;
  requestLocation(): Promise<void>;
}

/** Drops a result that arrives after unmounting, so that it cannot replace a city chosen since. */
export function useLocationRequest(
  onFound: (location: Location) => void,
  onFailure: (failure: PositionFailure) => void,
): LocationRequest {
  const services = useServices();
  const [isLocating, setIsLocating] = useState(false);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function requestLocation(): Promise<void> {
    if (isLocating) return;
    setIsLocating(true);
    const result = await findCurrentLocation(services);
    if (!isMounted.current) return;
    setIsLocating(false);
    if (result.status === 'FOUND') onFound(result.location);
    else onFailure(result.status);
  }

  return { isLocating, requestLocation };
}
