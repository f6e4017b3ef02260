import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const settingsSchema = z.object({
  lockEnabled: z.boolean().default(false),
  /** The lock was turned off because the device has no passcode, and the user has not seen why. */
  hasLockRemovalNotice: z.boolean().default(false),
  syncEnabled: z.boolean().default(false),
  lastSyncAt: z.number().nullable().default(null),
  aiAvailable: z.boolean().default(false),
  onboarded: z.boolean().default(false),
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  lastExportAt: z.number().nullable().default(null),
  isOnlyCopyNoticeDismissed: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;

const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (settings, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...payload,
    }),
  },
  selectors: { selectSettings: (settings) => settings },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
