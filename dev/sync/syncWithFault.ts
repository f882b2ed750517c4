import { ApiError } from '@stopfolio/core/api/ApiError';
import type { PullResponse } from '@stopfolio/core/sync/protocol';
import { interceptRequests, syncDevices, type TestDevice } from './TestDevice';

export const FAULT_KINDS = [
  'none',
  'lostRequest',
  'lostResponse',
  'crashBeforeCommit',
  'crashBeforeCursorCopy',
  'concurrentWrite',
] as const;

export interface Fault {
  kind: (typeof FAULT_KINDS)[number];
  /** The request of the cycle at which the fault occurs. */
  requestIndex: number;
  /** Pages and batches are cut to this length, so that faults also fall between them. */
  pageLength: number;
}

interface SyncCallbacks {
  syncDevice?(device: TestDevice): Promise<void>;
  writeConcurrently?(): Promise<void>;
}

const INJECTED_ERROR = new Error('injected fault');

function truncatePage<Body>(body: Body, pageLength: number): Body {
  const { records } = body as PullResponse;
  const page = records.slice(0, pageLength);
  return page.length < records.length
    ? { ...body, records: page, cursor: page.at(-1)?.changedAt, hasMore: true }
    : body;
}

/** Runs one sync with `fault`. Sync holds no state between cycles, so the next is like a restart. */
export async function syncWithFault(
  device: TestDevice,
  fault: Fault,
  { syncDevice = syncDevices, writeConcurrently }: SyncCallbacks = {},
): Promise<void> {
  let requestCount = 0;
  const keyValueStore = Object.create(device.keyValueStore);
  const faultyDevice = interceptRequests(
    { ...device, keyValueStore },
    async ({ path, body: requestBody }, sendRequest) => {
      if (
        path === '/sync/push' &&
        JSON.parse(String(requestBody)).records.length > fault.pageLength
      ) {
        throw new ApiError('rejected', 'injected size limit', { status: 413 });
      }
      const kind = requestCount++ === fault.requestIndex ? fault.kind : 'none';
      if (kind === 'lostRequest') {
        throw INJECTED_ERROR;
      }
      const body = await sendRequest();
      // Timers fire in order, so the previous page is stored first on every run.
      await new Promise(resolve => setTimeout(resolve));
      if (kind === 'lostResponse') {
        throw INJECTED_ERROR;
      } else if (kind === 'crashBeforeCommit') {
        device.database.writeError = INJECTED_ERROR;
      } else if (kind === 'crashBeforeCursorCopy') {
        keyValueStore.setItem = () => Promise.reject(INJECTED_ERROR);
      } else if (kind === 'concurrentWrite') {
        await writeConcurrently?.();
      }
      return path === '/sync/pull' ? truncatePage(body, fault.pageLength) : body;
    },
  );
  await syncDevice(faultyDevice).catch(error => {
    if (error !== INJECTED_ERROR) {
      throw error;
    }
  });
  device.database.writeError = null;
}
