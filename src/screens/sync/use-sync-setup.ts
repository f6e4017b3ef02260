import { useRef, useState } from 'react';

import { useDependencies } from '@/hooks/use-dependencies';
import {
  chooseSetupStep,
  createCloudCopy,
  eraseCloudCopy,
  joinCloudCopy,
  type SetupStep,
} from '@/lib/sync/cloud-copy';
import { useAppDispatch } from '@/store/hooks';
import { enableSync } from '@/store/sync/sync-thunks';

interface SyncSetup {
  /** Null before set-up starts and after it ends. */
  step: SetupStep | null;
  startSetup(): Promise<void>;
  cancelSetup(): void;
  createCopy(recoveryCode: string): Promise<void>;
  joinCopy(recoveryCode: string): Promise<void>;
  eraseCopy(): Promise<void>;
}

export function useSyncSetup(): SyncSetup {
  const dispatch = useAppDispatch();
  const { services } = useDependencies();
  const [step, setStep] = useState<SetupStep | null>(null);
  // The user may have saved this code before going back, so set-up offers no other until it ends.
  const offeredCode = useRef<string | null>(null);

  async function finishSetup(): Promise<void> {
    await dispatch(enableSync());
    offeredCode.current = null;
    setStep(null);
  }

  async function startSetup(): Promise<void> {
    const nextStep = await chooseSetupStep(services);
    if (nextStep.action === 'resume') return finishSetup();
    if (nextStep.action !== 'create') return setStep(nextStep);
    offeredCode.current ??= nextStep.recoveryCode;
    setStep({ action: 'create', recoveryCode: offeredCode.current });
  }

  return {
    step,
    startSetup,
    cancelSetup: () => setStep(null),
    async createCopy(recoveryCode) {
      if (await createCloudCopy(services, recoveryCode)) await finishSetup();
      else setStep({ action: 'join' });
    },
    async joinCopy(recoveryCode) {
      await joinCloudCopy(services, recoveryCode);
      await finishSetup();
    },
    async eraseCopy() {
      await eraseCloudCopy(services);
      await startSetup();
    },
  };
}
