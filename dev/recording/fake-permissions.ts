import type { RecordingPermission, RecordingPermissions } from '@/services/recording-permissions';

export class FakeRecordingPermissions implements RecordingPermissions {
  microphone: 'granted' | 'denied' = 'granted';
  speech: 'granted' | 'denied' = 'granted';

  async isGranted(permission: RecordingPermission): Promise<boolean> {
    return this[permission] === 'granted';
  }

  requestPermission(permission: RecordingPermission): Promise<boolean> {
    return this.isGranted(permission);
  }
}
