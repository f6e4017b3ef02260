import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/molecules/text-field';
import {
  findOverlongFields,
  MAX_PROFILE_LENGTHS,
  PROFILE_FIELDS,
} from '@/lib/profile/profile-limits';
import type { WorkProfile } from '@/lib/profile/work-profile';
import { countCharacters } from '@/lib/text/length';

interface WorkProfileFieldsProps {
  profile: WorkProfile;
  onChange(profile: WorkProfile): void;
}

/** The inputs have no `maxLength`, which would cut pasted text without a word. */
export function WorkProfileFields({ profile, onChange }: WorkProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  const overlongFields = findOverlongFields(profile);

  return (
    <>
      {PROFILE_FIELDS.map((field) => {
        const maxLength = MAX_PROFILE_LENGTHS[field];
        const length = countCharacters(profile[field].trim());
        const isDuties = field === 'duties';
        const isOverlong = overlongFields.includes(field);
        return (
          <TextField
            key={field}
            label={t(`workProfile.labels.${field}`)}
            placeholder={t(`workProfile.placeholders.${field}`)}
            value={profile[field]}
            onChangeText={(text) => onChange({ ...profile, [field]: text })}
            multiline={isDuties}
            autoCapitalize={isDuties ? 'sentences' : 'words'}
            hint={
              isDuties || isOverlong
                ? t('workProfile.characterCount', { length, maxLength })
                : undefined
            }
            error={isOverlong ? t('workProfile.tooLong', { maxLength }) : null}
          />
        );
      })}
    </>
  );
}
