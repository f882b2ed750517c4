// PENDING(budget)
import type { AccountServices } from './createAccountServices';
import type { BaseServices } from './createServices';

export type ProServices = object;

export async function createProServices(
  _services: BaseServices,
  _account: AccountServices,
): Promise<ProServices> {
  return {};
}
