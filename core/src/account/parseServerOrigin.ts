import { ValidationError } from '../foundation/validation/ValidationError';
import { normalizeTypedText } from '../foundation/text/normalizeTypedText';

// React Native's URL class does not validate, so the address is matched here.
const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?([a-z0-9-]+(?:\.[a-z0-9-]+)*|\[[0-9a-f:]+\])(?::(\d{1,5}))?(?:[/?#]\S*)?$/;
/** 10.0.2.2 is the host's loopback interface as an Android emulator sees it. */
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]', '10.0.2.2'];
const DEFAULT_PORTS: Record<string, string> = { http: '80', https: '443' };
const MAX_PORT = 65_535;

/** Reduces a typed or pasted address to its origin. Without a scheme, HTTPS is assumed. */
export function parseServerOrigin(address: string): string {
  const [, scheme = 'https', host, port] =
    ADDRESS_PATTERN.exec(normalizeTypedText(address).toLowerCase()) ?? [];
  if (!host || Number(port) > MAX_PORT) {
    throw createAddressError('invalidServerAddress', `address (${address}) is not an HTTP URL`);
  }
  if (scheme === 'http' && !LOOPBACK_HOSTS.includes(host)) {
    throw createAddressError('insecureServerAddress', `address (${address}) must use HTTPS`);
  }
  return `${scheme}://${host}${port && port !== DEFAULT_PORTS[scheme] ? `:${port}` : ''}`;
}

function createAddressError(code: string, message: string): ValidationError {
  return new ValidationError([{ field: 'address', code, message }]);
}
