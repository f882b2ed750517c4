import { ApiError } from '@stopfolio/core/api/ApiError';
import { interceptRequests, type TestDevice } from './TestDevice';

export const LOST_MESSAGE_KINDS = ['request', 'response'] as const;

/** The same device behind a network that loses one message and is down from then on. */
export function failRequest(
  device: TestDevice,
  requestIndex: number,
  kind: (typeof LOST_MESSAGE_KINDS)[number],
): TestDevice {
  let requestCount = 0;
  return interceptRequests(device, async (_request, sendRequest) => {
    const index = requestCount++;
    if (index < requestIndex) {
      return sendRequest();
    }
    if (index === requestIndex && kind === 'response') {
      await sendRequest().catch(() => undefined);
    }
    throw new ApiError('unreachable', `injected loss of a ${kind}`);
  });
}
