import type { Coordinates } from '@fairlead/domain/common/coordinates';
import { useRef, useState } from 'react';
import type { Geolocation } from '../../services/geolocation';
import { useServices } from '../../store/hooks';
import { useAutoRefresh } from '../../store/useAutoRefresh';

const POSITION_TIMEOUT_MS = 5000;

interface PositionState {
  status: 'checking' | 'prompt' | 'denied' | 'locating' | 'located' | 'unavailable';
  position?: Coordinates;
}

export interface DevicePosition extends PositionState {
  /** Asks for permission if necessary. Call it only in response to a tap. */
  requestPosition: () => Promise<void>;
}

function getPositionWithTimeout(geolocation: Geolocation): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`getPosition timed out after ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    void geolocation
      .getPosition()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** The position stays in component state: it is never stored or sent. */
export function useDevicePosition(): DevicePosition {
  const { geolocation } = useServices();
  const [state, setState] = useState<PositionState>({ status: 'checking' });
  const requestCount = useRef(0);

  async function readPosition(): Promise<PositionState> {
    try {
      const permission = await geolocation.getPermission();
      if (permission !== 'granted') return { status: permission };
      setState((current) => (current.position ? current : { status: 'locating' }));
      return { status: 'located', position: await getPositionWithTimeout(geolocation) };
    } catch {
      return { status: 'unavailable' };
    }
  }

  async function refreshPosition(): Promise<void> {
    const requestNumber = ++requestCount.current;
    const nextState = await readPosition();
    if (requestNumber === requestCount.current) setState(nextState);
  }

  async function requestPosition(): Promise<void> {
    await geolocation.requestPermission();
    await refreshPosition();
  }

  // The return to the foreground picks up a permission that was changed in the system's settings.
  useAutoRefresh('position', refreshPosition);

  return { ...state, requestPosition };
}
