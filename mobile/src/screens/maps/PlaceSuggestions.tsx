// PENDING(maps)
import type { ReactNode } from 'react';

export interface PlaceSuggestionsProps {
  query: string;
  onSelect: (location: {
    name: string;
    lat: number;
    lon: number;
    timeZone: string | null;
    countryCode: string | null;
  }) => void;
}

export function PlaceSuggestions(_props: PlaceSuggestionsProps): ReactNode {
  return null;
}
