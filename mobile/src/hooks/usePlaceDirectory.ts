import { loadPlaceDirectory, type PlaceDirectory } from '@stopfolio/core/cities/PlaceDirectory';
import { useQuery } from '@tanstack/react-query';

/** The bundled cities and airports; undefined while they load. */
export function usePlaceDirectory(): PlaceDirectory | undefined {
  return useQuery({
    queryKey: ['placeDirectory'],
    queryFn: loadPlaceDirectory,
    staleTime: Infinity,
    throwOnError: true,
  }).data;
}
