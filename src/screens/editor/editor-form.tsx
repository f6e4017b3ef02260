import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AIMarker } from '@/components/atoms/ai-marker';
import { AppText } from '@/components/atoms/app-text';
import { AppTextInput } from '@/components/atoms/app-text-input';
import { Button } from '@/components/atoms/button';
import { playHaptic } from '@/components/atoms/haptics';
import { FieldError } from '@/components/molecules/field-error';
import { ScreenHeader } from '@/components/molecules/screen-header';
import { TextField } from '@/components/molecules/text-field';
import { GUTTER, MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { joinCaptions, useItemCaptions } from '@/hooks/use-item-captions';
import { useLeaveDraft } from '@/hooks/use-leave-draft';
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
import { useSaveDraftMutation } from '@/store/drafts-api';

import { BodyField } from './body-field';
import { CategoryField } from './category-field';
import { StorageErrorNotice } from './storage-error-notice';
import { TagsField } from './tags-field';
import { UnreadPagesNotice } from './unread-pages-notice';
import { useAIFields } from './use-ai-fields';
import { useDraftFields } from './use-draft-fields';
import { useErrorScroll } from './use-error-scroll';

const VALIDATED_FIELDS = ['title', 'body', 'summary'] as const;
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
  const { formatExtent, formatFallbackTitle } = useItemCaptions();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  const { fields, changeFields, storeFields, storeError } = useDraftFields(draft);
  const [saveDraft, { isLoading: isSaving, isSuccess: isSaved, error: saveError }] =
    useSaveDraftMutation();
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const [transcriptCount, setTranscriptCount] = useState(0);
  const { scrollView, measureField, scrollToError } = useErrorScroll();

  const { id: draftId, source, pages, clips } = draft;
  const editedDraft = { ...draft, fields };
  const aiFields = useAIFields(editedDraft);
  const errors = validateDraft(editedDraft);
  const storageError = saveError ?? storeError;
  const durationSec = clips.reduce((total, clip) => total + clip.durationSec, 0);
  useLeaveDraft({
    draftId,
    hasContent: hasUnsavedContent(editedDraft),
    prepareToLeave: storeFields,
  });

  function getFieldError(name: keyof DraftErrors): string | null {
    const code = errors[name];
    if (!code || (code === 'itemEmpty' && !hasTriedToSave)) return null;
    return t(`editor.errors.${code}`, LIMITS);
  }

  async function saveItem(): Promise<void> {
    setHasTriedToSave(true);
    const invalidField = VALIDATED_FIELDS.find((name) => errors[name]);
    if (invalidField) {
      const message = getFieldError(invalidField);
      // An error that appears only now announces itself.
      if (message) AccessibilityInfo.announceForAccessibility(message);
      return scrollToError(invalidField);
    }
    if (isSaved) return;

    Keyboard.dismiss();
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

  const isNewNote = source === 'manual' && draft.fields.body === '';
  // In a new note the derived title would grow with each key, and move the text being typed.
  const derivedTitle = isNewNote ? null : deriveTitle(fields.body);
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
      {storageError !== undefined && <StorageErrorNotice error={storageError} />}
      <KeyboardAwareScrollView
        ref={scrollView}
        bottomOffset={SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <View onLayout={(event) => measureField('title', event)}>
          <AppTextInput
            label={t('editor.title')}
            variant="display"
            placeholder={derivedTitle ?? t('editor.title')}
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
        <View onLayout={(event) => measureField('body', event)}>
          <BodyField
            key={transcriptCount}
            initialBody={fields.body}
            autoFocus={isNewNote}
            error={getFieldError('body')}
            onChange={(body) => changeFields({ body })}
          />
        </View>
        {clips.length > 0 && (
          <TranscribeButton
            clips={clips}
            hasText={/\S/.test(fields.body)}
            onTranscript={applyTranscript}
          />
        )}
        <CategoryField
          categoryName={fields.categoryName}
          isFromAI={aiFields.category}
          onChange={(categoryName) => changeFields({ categoryName })}
        />
        <TagsField
          tagNames={fields.tagNames}
          isFromAI={aiFields.tags}
          onChange={(tagNames) => changeFields({ tagNames })}
        />
        <View onLayout={(event) => measureField('summary', event)}>
          <TextField
            label={t('editor.summary')}
            placeholder={t('editor.summaryPlaceholder')}
            marker={aiFields.summary && <AIMarker />}
            hint={t('common.characterCount', {
              length: countCharacters(fields.summary.trim()),
              maxLength: MAX_SUMMARY_LENGTH,
            })}
            multiline
            value={fields.summary}
            onChangeText={(summary) => changeFields({ summary })}
            error={getFieldError('summary')}
          />
        </View>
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
  content: { gap: SPACING.md, paddingHorizontal: GUTTER },
  title: { minHeight: MIN_TARGET_SIZE, paddingVertical: 5 },
  footnote: { paddingHorizontal: SPACING.xs },
});
