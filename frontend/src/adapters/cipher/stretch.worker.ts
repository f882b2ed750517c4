import { KEY_BYTE_COUNT, type Cipher } from '@stopfolio/core/foundation/adapters/Cipher';
import { expose } from 'comlink';
import { argon2id, scrypt } from 'hash-wasm';

const OUTPUT = { hashLength: KEY_BYTE_COUNT, outputType: 'binary' } as const;

export type StretchWorkerApi = Pick<Cipher, 'runArgon2id' | 'runScrypt'>;

expose({
  runArgon2id: (password, salt, cost) =>
    argon2id({
      password,
      salt,
      memorySize: cost.memoryKibibytes,
      iterations: cost.passCount,
      parallelism: cost.laneCount,
      ...OUTPUT,
    }),
  runScrypt: (password, salt, cost) =>
    scrypt({
      password,
      salt,
      costFactor: cost.N,
      blockSize: cost.r,
      parallelism: cost.p,
      ...OUTPUT,
    }),
} satisfies StretchWorkerApi);
