import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

import type { Draft, DraftFields } from '@/lib/drafts/draft';
import { useUpdateDraftFieldsMutation } from '@/store/drafts-api';
import { useAppSelector } from '@/store/hooks';
import { selectLifecycleState } from '@/store/lifecycle-slice';

const AUTOSAVE_DELAY_MS = 500;

interface DraftFieldsState {
  fields: DraftFields;
  changeFields(changes: Partial<DraftFields>): void;
  /** Stores the fields now, and rejects when that fails. */
  storeFields(): Promise<void>;
  /** The error of the latest attempt to store the fields, if it failed. */
  storeError: unknown;
}

/** Holds what the user types, and stores it within 500 ms, on unmount and when the app is left. */
export function useDraftFields(draft: Draft): DraftFieldsState {
  const [fields, setFields] = useState(draft.fields);
  const [updateDraftFields, { error: storeError }] = useUpdateDraftFieldsMutation();
  const isActive = useAppSelector(selectLifecycleState) === 'active';

  const scheduleStore = useMemo(
    () =>
      debounce(
        (changes: DraftFields) => void updateDraftFields({ id: draft.id, changes }),
        AUTOSAVE_DELAY_MS,
        {
          maxWait: AUTOSAVE_DELAY_MS,
        },
      ),
    [draft.id, updateDraftFields],
  );

  useEffect(() => {
    if (fields !== draft.fields) scheduleStore(fields);
  }, [fields, draft.fields, scheduleStore]);

  useEffect(() => () => scheduleStore.flush(), [isActive, scheduleStore]);

  return {
    fields,
    storeError,
    changeFields: (changes) => setFields((current) => ({ ...current, ...changes })),
    async storeFields() {
      scheduleStore.cancel();
      await updateDraftFields({ id: draft.id, changes: fields }).unwrap();
    },
  };
}
