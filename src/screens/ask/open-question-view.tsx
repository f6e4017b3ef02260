import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Card } from '@/components/atoms/card';
import { Chip } from '@/components/atoms/chip';
import { FadeIn } from '@/components/atoms/fade-in';
import { Notice } from '@/components/molecules/notice';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import { sendQuestion } from '@/store/ask/ask-question';
import { cancellationRequested, questionClosed, type OpenQuestion } from '@/store/ask/ask-slice';
import { useAppDispatch } from '@/store/hooks';

import { QuestionBubble } from './question-bubble';

/** With less room than this at the default text size, Cancel wraps below the status. */
const MIN_STATUS_WIDTH = 140;

const EXPLAINED_ERROR_CODES = [
  'cancelled',
  'diskFull',
  'itemMissing',
  'modelBusy',
  'modelQuotaExceeded',
  'modelBlockedInBackground',
  'modelRefused',
  'modelLanguageUnsupported',
] as const;

/** The latest question with its progress, or with why it got no answer. */
export function OpenQuestionView({ question }: { question: OpenQuestion }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { fontScale } = useWindowDimensions();
  const { text, scopeItemId, progress, errorCode } = question;
  const cause = EXPLAINED_ERROR_CODES.find((code) => code === errorCode) ?? 'unknown';
  useAnnouncement(errorCode === null ? t(`ask.progress.${progress}`) : null);

  return (
    <FadeIn style={styles.container}>
      <QuestionBubble text={text} />
      {errorCode === null ? (
        <Card style={styles.progress}>
          <View style={[styles.status, { flexBasis: MIN_STATUS_WIDTH * fontScale }]}>
            <ActivityIndicator aria-hidden color={colors.textSecondary} />
            <AppText color="textSecondary" style={styles.statusText}>
              {t(`ask.progress.${progress}`)}
            </AppText>
          </View>
          <Chip
            tone="recessed"
            label={t('common.cancel')}
            onPress={() => dispatch(cancellationRequested())}
          />
        </Card>
      ) : (
        <Notice
          tone={cause === 'cancelled' ? 'neutral' : 'danger'}
          message={t(`ask.errors.${cause}`)}
          onDismiss={() => dispatch(questionClosed())}
        >
          {cause !== 'itemMissing' && (
            <Chip
              icon="refresh"
              label={t('common.tryAgain')}
              onPress={() => dispatch(sendQuestion({ text, scopeItemId }))}
            />
          )}
        </Notice>
      )}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    paddingVertical: 6,
    paddingHorizontal: 14,
  },
  status: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  statusText: { flex: 1 },
});
