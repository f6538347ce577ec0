import { ApiError } from '../http/apiError';

/** Throws `field_locked` unless `changedPaths` is empty. */
export function assertNoLockedChanges(changedPaths: readonly string[], reason: string): void {
  if (changedPaths.length > 0) {
    throw new ApiError('field_locked', `${changedPaths.join(', ')} cannot change: ${reason}`);
  }
}
