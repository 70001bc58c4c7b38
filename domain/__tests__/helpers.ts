import { DomainError } from '../src';

/** A fixed seed makes a failing property fail on every run. */
export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 300 };

/** Returns the `DomainError` that `action` throws, or null. Any other error is rethrown. */
export function catchDomainError(action: () => unknown): DomainError | null {
  try {
    action();
    return null;
  } catch (error) {
    if (error instanceof DomainError) return error;
    throw error;
  }
}
