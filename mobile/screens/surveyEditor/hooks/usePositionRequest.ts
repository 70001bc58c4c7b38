import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { LocationResult } from '../../../core/device/location';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useServices';
import type { Position } from '../../../services/editor/surveyAutosave';

type PositionFix = Extract<LocationResult, { status: 'located' }>;

interface PositionRequest {
  /** The last position taken since the editor opened. */
  fix: PositionFix | null;
  /** Undefined until the first request. */
  status?: LocationResult['status'] | 'pending';
  requestPosition: () => void;
  openSettings: () => void;
}

/** Takes a position on request, and at once if `startsOnMount` is true on the first render. */
export function usePositionRequest(
  startsOnMount: boolean,
  onPosition: (position: Position) => void,
): PositionRequest {
  const { location, lifecycle } = useDevice();
  const [isAutomatic] = useState(startsOnMount);
  const [fix, setFix] = useState<PositionFix | null>(null);
  // The permission dialog also changes the app's state, so not every return may ask again.
  const hasOpenedSettingsRef = useRef(false);

  const {
    mutate: requestPosition,
    data,
    isPending,
  } = useMutation({
    mutationFn: () => location.getPosition(),
    onSuccess: (result) => result.status === 'located' && setFix(result),
  });
  const openSettings = useAction(() => {
    hasOpenedSettingsRef.current = true;
    return lifecycle.openSystemSettings();
  });

  useEffect(() => {
    if (isAutomatic) requestPosition();
  }, [isAutomatic, requestPosition]);

  useEffect(() => {
    if (fix) onPosition(fix);
  }, [fix, onPosition]);

  useEffect(
    () =>
      lifecycle.onChange((isForeground) => {
        if (!isForeground || !hasOpenedSettingsRef.current) return;
        hasOpenedSettingsRef.current = false;
        requestPosition();
      }),
    [lifecycle, requestPosition],
  );

  return {
    fix,
    status: isPending ? 'pending' : data?.status,
    requestPosition,
    openSettings: openSettings.start,
  };
}
