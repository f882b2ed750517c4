import crypto, { type UUID } from 'node:crypto';
import { SeededRandom } from './SeededRandom';

// Version ids break ties, so they must follow the seed too. The uuid package captures
// `crypto.randomUUID` when it loads, so import this module before any other.

let idSource = new SeededRandom('ids');

crypto.randomUUID = () =>
  idSource
    .getBytes()
    .toString('hex')
    .replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-') as UUID;

export function seedIds(seed: number): void {
  idSource = new SeededRandom(`ids/${seed}`);
}
