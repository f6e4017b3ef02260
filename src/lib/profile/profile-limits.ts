import { MAX_DUTIES_LENGTH } from '@/lib/limits';
import { countCharacters } from '@/lib/text/length';

import { WORK_PROFILE_FIELDS, type WorkProfile } from './work-profile';

const MAX_NAME_LENGTH = 120;

export const MAX_PROFILE_LENGTHS: Record<keyof WorkProfile, number> = {
  organisation: MAX_NAME_LENGTH,
  department: MAX_NAME_LENGTH,
  role: MAX_NAME_LENGTH,
  duties: MAX_DUTIES_LENGTH,
};

export function trimWorkProfile(profile: WorkProfile): WorkProfile {
  return {
    organisation: profile.organisation.trim(),
    department: profile.department.trim(),
    role: profile.role.trim(),
    duties: profile.duties.trim(),
  };
}

export function findOverlongFields(profile: WorkProfile): (keyof WorkProfile)[] {
  return WORK_PROFILE_FIELDS.filter(
    (field) => countCharacters(profile[field].trim()) > MAX_PROFILE_LENGTHS[field],
  );
}

export function areProfilesEqual(first: WorkProfile, second: WorkProfile): boolean {
  return WORK_PROFILE_FIELDS.every((field) => first[field].trim() === second[field].trim());
}
