import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/atoms/badge';
import { useIsLargeText } from '@/hooks/use-is-large-text';

import { useLanguageName } from './use-language-name';

interface RecordingBadgeProps {
  language: string;
  isTranscribed: boolean;
}

/** Names the language of the transcript, or says that there is none. */
export function RecordingBadge({ language, isTranscribed }: RecordingBadgeProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const languageName = useLanguageName(language);
  const mode = isTranscribed ? languageName : t('record.audioOnly');

  return (
    <View style={styles.container}>
      <Badge icon="shield" label={isLargeText ? mode : t('record.onDevice', { mode })} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, flexDirection: 'row', paddingRight: 10 },
});
