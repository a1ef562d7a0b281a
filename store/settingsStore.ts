import { create } from 'zustand';

import { readSettings } from '@/lib/database/settingsRepository';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/domain/settings';
import type { ServiceContext } from '@/lib/services/context';
import { saveSettings } from '@/lib/services/settings';

/** Mirrors the settings table: the database is written first, and the store after the commit. */
export const useSettingsStore = create<Settings>(() => DEFAULT_SETTINGS);

export async function loadSettings(context: ServiceContext): Promise<void> {
  useSettingsStore.setState(await context.database.read(readSettings));
}

export async function updateSettings(
  context: ServiceContext,
  changes: Partial<Settings>
): Promise<void> {
  useSettingsStore.setState(await saveSettings(context, changes));
}
