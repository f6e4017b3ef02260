import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { IconButton } from '@/components/atoms/icon-button';
import { LoadError } from '@/components/molecules/load-error';
import { LoadingState } from '@/components/molecules/loading-state';
import { Screen } from '@/components/molecules/screen';
import { ScreenHeader } from '@/components/molecules/screen-header';
import { GUTTER, SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useConfirm } from '@/hooks/use-confirm';
import type { TabRoutes } from '@/navigation/routes';
import { QuotaBadge } from '@/screens/quota/quota-badge';
import { sendQuestion } from '@/store/ask/ask-question';
import { questionClosed, selectOpenQuestion } from '@/store/ask/ask-slice';
import { useClearThreadMutation, useListThreadMessagesInfiniteQuery } from '@/store/chat-api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useGetItemQuery } from '@/store/items-api';

import { AskIntro } from './ask-intro';
import { AskUnsupported } from './ask-unsupported';
import { Composer } from './composer';
import { Thread } from './thread';
import { useQuestionInput } from './use-question-input';

/** The width of the header's title, at large text, and of its button. */
const RESERVED_HEADER_WIDTH = 170;

export function AskScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Ask'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const confirm = useConfirm();
  const maxBadgeWidth = useWindowDimensions().width - RESERVED_HEADER_WIDTH;
  const isAIAvailable = useAppSelector((state) => state.settings.aiAvailable);
  const openQuestion = useAppSelector(selectOpenQuestion);
  const { data, isError, refetch, hasNextPage, fetchNextPage } =
    useListThreadMessagesInfiniteQuery();
  const [requestClearing] = useClearThreadMutation();
  const requestedScopeId = route.params?.scopeItemId;
  const { currentData: scopeItem } = useGetItemQuery(requestedScopeId ?? skipToken);
  const input = useQuestionInput(scopeItem?.id ?? null);

  const messages = data?.pages.flat() ?? [];
  const hasThread = messages.length > 0 || openQuestion !== null;

  async function clearThread(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('ask.clearTitle'),
      message: t('ask.clearMessage'),
      confirmLabel: t('ask.clearConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await requestClearing().unwrap();
    // A failed question is not stored with the thread.
    if (openQuestion?.errorCode) dispatch(questionClosed());
  }

  function askSuggestion(text: string, scopeItemId: string | null): void {
    if (!dispatch(sendQuestion({ text, scopeItemId }))) input.setText(text);
  }

  function renderEmptyThread(): ReactElement {
    if (isError) return <LoadError onRetry={refetch} />;
    if (!data) return <LoadingState />;
    return isAIAvailable ? (
      <AskIntro isScoped={Boolean(scopeItem)} onAsk={askSuggestion} />
    ) : (
      <AskUnsupported />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('tabs.Ask')}>
        <View style={[styles.badge, { maxWidth: maxBadgeWidth }]}>
          {isAIAvailable && <QuotaBadge />}
        </View>
        {messages.length > 0 && (
          <IconButton
            icon="delete"
            size={22}
            color="textSecondary"
            label={t('ask.clear')}
            onPress={() => runAction(clearThread)}
          />
        )}
      </ScreenHeader>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {hasThread ? (
          <Thread
            messages={messages}
            openQuestion={openQuestion}
            isAIAvailable={isAIAvailable}
            onEndReached={() => hasNextPage && fetchNextPage()}
          />
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.intro}
          >
            {renderEmptyThread()}
          </ScrollView>
        )}
        {isAIAvailable && (
          <Composer
            input={input}
            scopeTitle={scopeItem?.title ?? null}
            onClearScope={() => navigation.setParams({ scopeItemId: undefined })}
          />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: { paddingRight: 10 },
  body: { flex: 1 },
  intro: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
});
