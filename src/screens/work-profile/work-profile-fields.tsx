import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { TextField } from '@/components/molecules/text-field';
import { findOverlongFields, MAX_PROFILE_LENGTHS } from '@/lib/profile/profile-limits';
import { WORK_PROFILE_FIELDS, type WorkProfile } from '@/lib/profile/work-profile';
import { countCharacters } from '@/lib/text/length';

interface WorkProfileFieldsProps {
  profile: WorkProfile;
  onChange(profile: WorkProfile): void;
}

/** The inputs have no `maxLength`, which would cut pasted text silently. */
export function WorkProfileFields({ profile, onChange }: WorkProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  const overlongFields = findOverlongFields(profile);
  const inputsRef = useRef<(TextInput | null)[]>([]);

  return (
    <>
      {WORK_PROFILE_FIELDS.map((field, index) => {
        const maxLength = MAX_PROFILE_LENGTHS[field];
        const length = countCharacters(profile[field].trim());
        const isDuties = field === 'duties';
        const isOverlong = overlongFields.includes(field);
        return (
          <TextField
            key={field}
            ref={(input) => void (inputsRef.current[index] = input)}
            label={t(`workProfile.labels.${field}`)}
            placeholder={t(`workProfile.placeholders.${field}`)}
            value={profile[field]}
            onChangeText={(text) => onChange({ ...profile, [field]: text })}
            multiline={isDuties}
            returnKeyType={isDuties ? 'default' : 'next'}
            submitBehavior={isDuties ? 'newline' : 'submit'}
            onSubmitEditing={() => inputsRef.current[index + 1]?.focus()}
            autoCapitalize={isDuties ? 'sentences' : 'words'}
            hint={
              isDuties || isOverlong ? t('common.characterCount', { length, maxLength }) : undefined
            }
            error={isOverlong ? t('workProfile.tooLong', { maxLength }) : null}
            style={styles.input}
          />
        );
      })}
    </>
  );
}

// Long text scrolls inside its field, so the count above and the error below stay in view.
const styles = StyleSheet.create({ input: { maxHeight: 168 } });
