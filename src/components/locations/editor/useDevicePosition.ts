import { useCallback, useRef, useState } from 'react';
import type {
  Coordinates,
  PositionError,
  PositionResult,
} from '../../../types/location';

interface DevicePositionOptions {
  initialError?: PositionError;
  requestPosition: () => Promise<PositionResult>;
  onPosition: (position: Coordinates) => void;
}

interface DevicePosition {
  isLocating: boolean;
  error?: PositionError;
  startRequest: () => Promise<void>;
  /** Ignores the result of the pending request, which would replace a newer choice. */
  cancelRequest: () => void;
}

export function useDevicePosition({
  initialError,
  requestPosition,
  onPosition,
}: DevicePositionOptions): DevicePosition {
  const pendingRequest = useRef<Promise<PositionResult>>(null);
  const [isLocating, setIsLocating] = useState(false);
  const [error, setError] = useState(initialError);

  async function startRequest(): Promise<void> {
    const request = requestPosition();
    pendingRequest.current = request;
    setIsLocating(true);
    const result = await request;
    if (pendingRequest.current !== request) {
      return;
    }
    setIsLocating(false);
    if ('error' in result) {
      setError(result.error);
    } else {
      setError(undefined);
      onPosition(result);
    }
  }

  const cancelRequest = useCallback(() => {
    pendingRequest.current = null;
    setIsLocating(false);
    setError(undefined);
  }, []);

  return { isLocating, error, startRequest, cancelRequest };
}
