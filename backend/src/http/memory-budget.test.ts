import { LIMITS } from '@stopfolio/core/foundation/limits';
import { MemoryBudget } from './memory-budget';

let budget;

function reserveBytes(clientKey, byteCount = LIMITS.syncRequestByteCount) {
  const reservation = budget.openReservation(clientKey, () => reservation.releaseBytes());
  reservation.reserveBytes(byteCount);
  return reservation;
}

beforeEach(() => {
  budget = new MemoryBudget();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test('one client cannot take the whole budget', () => {
  const [first] = [reserveBytes('ana'), reserveBytes('ana')];
  expect(() => reserveBytes('ana', 1)).toThrow('too many large requests');
  reserveBytes('ben');
  first.releaseBytes();
  reserveBytes('ana');
});

test('a full budget passes small requests, and gets room back from stalled ones', () => {
  [...'abcde'].forEach(clientKey => reserveBytes(clientKey));
  reserveBytes('ana', 20_000);
  expect(() => reserveBytes('ana')).toThrow('too many large requests');
  jest.advanceTimersByTime(31_000);
  expect(() => reserveBytes('ana')).toThrow('too many large requests');
  expect(() => reserveBytes('ana')).not.toThrow();
});
