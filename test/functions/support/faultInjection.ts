import { WriteBatch } from 'firebase-admin/firestore';
import type { TestDependencies } from './dependencies';

/** Returns a Lehmer generator of numbers in (0, 1). seed must be a positive integer. */
export function createRandomGenerator(seed: number) {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

/**
 * Makes a handler fail, whenever shouldFail returns true, before a send and
 * before or after a transaction or write. Those that run reach the emulator
 * unchanged. Returns the function that ends the faults.
 */
export function injectFaults(
  { firestore, pushSender, mailer }: TestDependencies,
  shouldFail: () => boolean,
) {
  let isActive = true;
  async function failRandomly() {
    if (isActive && shouldFail()) {
      throw new Error('Injected fault');
    }
  }
  function addFaults<Arguments extends unknown[], Result>(
    operation: (...args: Arguments) => Promise<Result>,
  ) {
    return async function (this: unknown, ...args: Arguments) {
      await failRandomly();
      const result = await operation.apply(this, args);
      await failRandomly();
      return result;
    };
  }

  const { runTransaction } = firestore;
  // DocumentReference.update and delete also commit a WriteBatch.
  const { commit } = WriteBatch.prototype;
  firestore.runTransaction = addFaults(runTransaction);
  WriteBatch.prototype.commit = addFaults(commit);
  pushSender.beforeSend = failRandomly;
  mailer.beforeSend = failRandomly;

  return () => {
    isActive = false;
    firestore.runTransaction = runTransaction;
    WriteBatch.prototype.commit = commit;
  };
}
