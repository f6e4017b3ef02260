import { useEffect, useState } from 'react';

import { useDependencies } from '@/hooks/use-dependencies';
import { readRecoveryCode } from '@/lib/sync/cloud-copy';

/** Returns this device's code, or null when it has none. The code stays out of the store. */
export function useRecoveryCode(): string | null {
  const { services } = useDependencies();
  const [code, setCode] = useState<string | null>(null);
  useEffect(() => {
    // A key that cannot be read fails the next sync too, which reports it.
    readRecoveryCode(services).then(setCode, () => undefined);
  }, [services]);
  return code;
}
