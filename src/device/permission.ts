import { type PermissionResponse, PermissionStatus } from 'expo';

/** `undetermined` was never asked, `denied` may be asked again, and `blocked` needs Settings. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export function getPermissionState({ status, canAskAgain }: PermissionResponse): PermissionState {
  if (status === PermissionStatus.GRANTED) return 'granted';
  if (status === PermissionStatus.UNDETERMINED) return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}
