import { getDocumentAsync } from 'expo-document-picker';

import type { ControlGroup } from '../dev-environment';
import type { SampleItem } from './sample-item';
import { SAMPLE_LIBRARY } from './sample-library';
import { createBulkItems, LONG_AND_JAPANESE_ITEMS, parseJsonLines } from './stress-items';

async function pickJsonLinesItems(): Promise<SampleItem[]> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  return asset ? parseJsonLines(await (await fetch(asset.uri)).text()) : [];
}

export function createLibraryControls(
  addItems: (items: readonly SampleItem[]) => Promise<void>,
): ControlGroup {
  return {
    title: 'Library',
    controls: [
      { label: 'Load the sample library', run: () => addItems(SAMPLE_LIBRARY) },
      { label: 'Load long and Japanese content', run: () => addItems(LONG_AND_JAPANESE_ITEMS) },
      { label: 'Load 100 items', run: () => addItems(createBulkItems(100)) },
      { label: 'Load 10,000 items', run: () => addItems(createBulkItems(10_000)) },
      { label: 'Load a JSON Lines file', run: async () => addItems(await pickJsonLinesItems()) },
    ],
  };
}
