// PENDING(maps)
/** The number of the trip's map images that this device has yet to capture. */
export function useMissingMapCount(_tripId: string): number | undefined {
  return 0;
}
