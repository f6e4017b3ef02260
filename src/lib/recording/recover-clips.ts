import type { Library } from '@/lib/library';
import type { Services } from '@/services/services';

export async function recoverInterruptedClips(
  _library: Library,
  _services: Services,
): Promise<void> {}
