/**
 * Overlaps `runLocalTask` with a request that has just been started. Settles only when both have,
 * so nothing is left running after a failure.
 */
export async function runDuringRequest<Body, Result>(
  request: Promise<Body>,
  runLocalTask: () => Promise<Result>,
): Promise<[Body, Result]> {
  // The timer yields to the event loop, which sends the request and lets the UI draw.
  const result = new Promise<void>(resolve => setTimeout(resolve)).then(runLocalTask);
  await Promise.allSettled([request, result]);
  return Promise.all([request, result]);
}
