export type RecordingPermission = 'microphone' | 'speech';

export interface RecordingPermissions {
  /** Never shows a prompt. */
  isGranted(permission: RecordingPermission): Promise<boolean>;
  /** Shows the system prompt if the OS still allows one, and returns whether access is granted. */
  requestPermission(permission: RecordingPermission): Promise<boolean>;
}
