import { pbkdf2, randomBytes } from 'react-native-quick-crypto';
import type { Hashing } from '../types';

const PIN_ITERATION_COUNT = 210_000;
const PIN_HASH_BYTES = 32;

export const nativeHashing: Hashing = {
  hashPin: (pin, salt) =>
    new Promise((resolve, reject) => {
      pbkdf2(pin, salt, PIN_ITERATION_COUNT, PIN_HASH_BYTES, 'sha512', (error, key) =>
        key ? resolve(key.toString('hex')) : reject(error),
      );
    }),
  createRandomHex: byteCount => randomBytes(byteCount).toString('hex'),
};
