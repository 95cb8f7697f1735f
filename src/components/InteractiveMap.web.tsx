import type { InteractiveMapProps } from './InteractiveMap';

/** The PWA has no Maps key, and react-native-maps cannot be imported in a browser. */
export function InteractiveMap(_props: InteractiveMapProps): null {
  return null;
}
