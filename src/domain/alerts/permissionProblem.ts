import type { PermissionStatus } from '../../types/alert';

export type PermissionProblem = 'denied' | 'blocked' | 'revoked';

export interface NotificationPermission {
  /** Null until the first check has finished. */
  status: PermissionStatus | null;
  /** True while the user has asked for alerts and only the permission is missing. */
  isAwaited: boolean;
}

/** Returns why the system would deliver no alert, or null when there is nothing to explain. */
export function findPermissionProblem(
  { status, isAwaited }: NotificationPermission,
  notifyEnabled: boolean,
): PermissionProblem | null {
  if (status === null || status === 'granted') {
    return null;
  }
  if (notifyEnabled) {
    return 'revoked';
  }
  // `denied` is also the status before the first request.
  return status === 'blocked' || isAwaited ? status : null;
}
