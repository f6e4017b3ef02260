import { EMPTY_WORK_PROFILE, saveWorkProfile, type WorkProfile } from '@/lib/profile/work-profile';

import { createDevicePair, readSyncedContent } from '../../../test/sync-device';
import { DUTIES_RECORD_ID } from './conflict-copy';

/** Saves a profile on each of two devices, syncs, and returns what both then hold. */
async function syncProfiles(
  earlierFields: Partial<WorkProfile>,
  laterFields: Partial<WorkProfile>,
) {
  const { deviceA, deviceB, syncBoth } = await createDevicePair();
  await saveWorkProfile(deviceA.library, { ...EMPTY_WORK_PROFILE, ...earlierFields });
  deviceB.clock.currentTime += 60_000;
  await saveWorkProfile(deviceB.library, { ...EMPTY_WORK_PROFILE, ...laterFields });
  await syncBoth();
  const content = await readSyncedContent(deviceA.library);
  expect(await readSyncedContent(deviceB.library)).toEqual(content);
  return content;
}

describe('a work profile that is saved on two devices', () => {
  it('keeps a field that the later device left empty', async () => {
    const { profile } = await syncProfiles({ duties: 'Audit suppliers' }, { role: 'Buyer' });

    expect(profile).toMatchObject({ duties: 'Audit suppliers', role: 'Buyer' });
  });

  it('takes the later value of a short field, without a conflict copy', async () => {
    const content = await syncProfiles({ role: 'Buyer' }, { role: 'Senior buyer' });

    expect(content).toMatchObject({ profile: { role: 'Senior buyer' }, items: [] });
  });

  it('keeps the earlier duties as a conflict copy', async () => {
    const content = await syncProfiles({ duties: 'Audit suppliers' }, { duties: 'Plan budgets' });

    expect(content).toMatchObject({
      profile: { duties: 'Plan budgets' },
      items: [{ body: 'Audit suppliers', conflictOfId: DUTIES_RECORD_ID }],
    });
  });

  it('makes no conflict copy of equal duties', async () => {
    const { items } = await syncProfiles({ duties: 'Plan budgets' }, { duties: 'Plan budgets' });

    expect(items).toEqual([]);
  });
});
