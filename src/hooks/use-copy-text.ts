import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { useOverlays } from './use-overlays';

/** Returns a function that copies text to the clipboard and says whether that worked. */
export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  return (text) =>
    setStringAsync(text).then(
      () => showToast(t('common.copied')),
      // Android refuses a clip of more than about 1 MB.
      () => showToast(t('errors.copyFailed')),
    );
}
