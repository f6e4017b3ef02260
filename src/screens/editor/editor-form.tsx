import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/atoms/app-text';
import { AppTextInput } from '@/components/atoms/app-text-input';
import { Button } from '@/components/atoms/button';
import { playHaptic } from '@/components/atoms/haptics';
import { FieldError } from '@/components/molecules/field-error';
import { Notice } from '@/components/molecules/notice';
import { ScreenHeader } from '@/components/molecules/screen-header';
import { TextField } from '@/components/molecules/text-field';
import { GUTTER, SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { joinCaptions, useItemCaptions } from '@/hooks/use-item-captions';
import { useLeaveDraft } from '@/hooks/use-leave-draft';
import { useOverlays } from '@/hooks/use-overlays';
import { deriveTitle } from '@/lib/drafts/derive-title';
import { hasUnsavedContent, validateDraft, type Draft, type DraftErrors } from '@/lib/drafts/draft';
import {
  MAX_BODY_LENGTH,
  MAX_PAGE_COUNT,
  MAX_SUMMARY_LENGTH,
  MAX_TITLE_LENGTH,
} from '@/lib/limits';
import { countCharacters } from '@/lib/text/length';
import { PageStrip } from '@/screens/page-viewer/page-strip';
import { MemoPlayer } from '@/screens/playback/memo-player';
import { TranscribeButton } from '@/screens/playback/transcribe-button';
import { getErrorCode } from '@/services/coded-error';
import { useSaveDraftMutation } from '@/store/drafts-api';

import { BodyField } from './body-field';
import { CategoryField } from './category-field';
import { TagsField } from './tags-field';
import { UnreadPagesNotice } from './unread-pages-notice';
import { useDraftFields } from './use-draft-fields';

const LIMITS = {
  maxTitleLength: MAX_TITLE_LENGTH,
  maxSummaryLength: MAX_SUMMARY_LENGTH,
  maxBodyLength: MAX_BODY_LENGTH,
  maxPageCount: MAX_PAGE_COUNT,
};

export function EditorForm({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useAction();
  const { showToast } = useOverlays();
  const { formatExtent, formatFallbackTitle } = useItemCaptions();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  const { fields, changeFields, storeFields, storeError } = useDraftFields(draft);
  const [saveDraft, { isLoading: isSaving, isSuccess: isSaved, error: saveError }] =
    useSaveDraftMutation();
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const [transcriptCount, setTranscriptCount] = useState(0);

  const { id: draftId, source, pages, clips } = draft;
  const errors = validateDraft({ ...draft, fields });
  const storageError = saveError ?? storeError;
  const durationSec = clips.reduce((total, clip) => total + clip.durationSec, 0);
  useLeaveDraft({
    draftId,
    hasContent: hasUnsavedContent({ ...draft, fields }),
    prepareToLeave: storeFields,
  });

  function getFieldError(name: keyof DraftErrors): string | null {
    const code = errors[name];
    if (!code || (code === 'itemEmpty' && !hasTriedToSave)) return null;
    return t(`editor.errors.${code}`, LIMITS);
  }

  async function saveItem(): Promise<void> {
    setHasTriedToSave(true);
    // The field with the error can be behind the keyboard or scrolled out of view.
    Keyboard.dismiss();
    const errorCode = errors.title ?? errors.body ?? errors.summary;
    if (errorCode && errorCode !== 'itemEmpty') showToast(t(`editor.errors.${errorCode}`, LIMITS));
    if (isSaved || errorCode) return;

    const { data: itemId } = await saveDraft({
      draftId,
      fields,
      fallbackTitle: formatFallbackTitle(draft),
    });
    if (itemId === undefined) return;
    playHaptic('save');
    navigation.dispatch(StackActions.popTo('Item', { itemId }));
  }

  function applyTranscript(body: string): void {
    changeFields({ body });
    setTranscriptCount((count) => count + 1);
  }

  const titleError = getFieldError('title');
  return (
    <>
      <ScreenHeader
        backIcon="close"
        onBack={navigation.goBack}
        title={
          <AppText role="heading" variant="overline" color={source} maxFontSizeMultiplier={1.5}>
            {joinCaptions(
              t(`sources.${source}`),
              formatExtent({ pageCount: pages.length, durationSec }),
            )}
          </AppText>
        }
      >
        <Button
          label={t('common.save')}
          isCompact
          isBusy={isSaving}
          onPress={() => runAction(saveItem)}
          style={styles.save}
        />
      </ScreenHeader>
      {storageError !== undefined && (
        <View style={styles.storageError}>
          <Notice
            tone="danger"
            message={t(
              getErrorCode(storageError) === 'diskFull' ? 'editor.diskFull' : 'editor.saveFailed',
            )}
          />
        </View>
      )}
      <KeyboardAwareScrollView
        bottomOffset={SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <View>
          <AppTextInput
            label={t('editor.title')}
            variant="display"
            placeholder={deriveTitle(fields.body) ?? t('editor.title')}
            multiline
            scrollEnabled={false}
            submitBehavior="blurAndSubmit"
            returnKeyType="done"
            value={fields.title}
            onChangeText={(title) => changeFields({ title })}
            style={styles.title}
          />
          {titleError && <FieldError message={titleError} />}
        </View>
        <PageStrip pages={pages} />
        {draft.itemId === null && <UnreadPagesNotice pages={pages} />}
        {clips.length > 0 && <MemoPlayer clips={clips} />}
        <BodyField
          key={transcriptCount}
          initialBody={fields.body}
          autoFocus={source === 'manual' && draft.fields.body === ''}
          error={getFieldError('body')}
          onChange={(body) => changeFields({ body })}
        />
        {clips.length > 0 && (
          <TranscribeButton
            clips={clips}
            hasText={/\S/.test(fields.body)}
            onTranscript={applyTranscript}
          />
        )}
        <CategoryField
          categoryName={fields.categoryName}
          onChange={(categoryName) => changeFields({ categoryName })}
        />
        <TagsField tagNames={fields.tagNames} onChange={(tagNames) => changeFields({ tagNames })} />
        <TextField
          label={t('editor.summary')}
          placeholder={t('editor.summaryPlaceholder')}
          hint={`${countCharacters(fields.summary.trim())}/${MAX_SUMMARY_LENGTH}`}
          multiline
          value={fields.summary}
          onChangeText={(summary) => changeFields({ summary })}
          error={getFieldError('summary')}
        />
        {storeError === undefined && (
          <AppText variant="mono" style={styles.footnote}>
            {t('editor.draftKept')}
          </AppText>
        )}
      </KeyboardAwareScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  save: { marginRight: 10 },
  storageError: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER },
  title: { minHeight: 44, paddingVertical: 5 },
  footnote: { paddingHorizontal: SPACING.xs },
});
