import { useState } from 'react';
import { useServices } from '../../store/hooks';
import { useAutoRefresh } from '../../store/useAutoRefresh';
import type { ColorScheme } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

interface RouteImageState {
  uri: string | undefined;
  isLoading: boolean;
  retry: () => Promise<void>;
}

/** Offline, the stored image of the other colour scheme substitutes for a missing one. */
export function useRouteImage(imageUrls: Record<ColorScheme, string>): RouteImageState {
  const { imageCache } = useServices();
  const { scheme } = useTheme();
  const url = imageUrls[scheme];
  const fallbackUrl = imageUrls[scheme === 'dark' ? 'light' : 'dark'];
  // Keyed by URL, so that a slow load cannot replace the image of a scheme chosen since.
  const [results, setResults] = useState<Record<string, { uri?: string } | undefined>>({});

  async function loadImage(): Promise<void> {
    const uri = (await imageCache.loadUri(url)) ?? (await imageCache.findStoredUri(fallbackUrl));
    setResults((previousResults) => ({ ...previousResults, [url]: { uri } }));
  }
  useAutoRefresh(url, loadImage);

  return {
    uri: results[url]?.uri,
    isLoading: results[url] === undefined,
    retry: () => {
      setResults({});
      return loadImage();
    },
  };
}
