import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  FlatList,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ListRenderItemInfo,
} from 'react-native';

import { GUTTER, SPACING } from '@/constants/theme';
import { extractKeywords } from '@/lib/ask/extract-keywords';
import type { ThreadMessage } from '@/lib/chat/read-thread';
import type { OpenQuestion } from '@/store/ask/ask-slice';

import { AnswerCard } from './answer-card';
import { AskUnsupported } from './ask-unsupported';
import { OpenQuestionView } from './open-question-view';
import { QuestionBubble } from './question-bubble';

const VERTICAL_PADDING = SPACING.sm;

interface ThreadProps {
  /** Newest first. */
  messages: readonly ThreadMessage[];
  openQuestion: OpenQuestion | null;
  isAIAvailable: boolean;
  onEndReached(): void;
}

export function Thread({
  messages,
  openQuestion,
  isAIAvailable,
  onEndReached,
}: ThreadProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useRef<FlatList<ThreadMessage>>(null);
  const listHeight = useRef(Infinity);
  const [newest] = messages;
  const [initialId] = useState(newest?.id);
  const announcedId = useRef(initialId);
  const isAnswering = openQuestion?.errorCode === null;
  const hasStatus = openQuestion !== null || !isAIAvailable;

  useEffect(() => {
    if (hasStatus) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [hasStatus, isAnswering]);

  useEffect(() => {
    if (!newest || newest.id === announcedId.current) return;
    announcedId.current = newest.id;
    // The answer itself is not spoken, because the lock may cover the screen by now.
    if (navigation.isFocused()) AccessibilityInfo.announceForAccessibility(t('ask.replyArrived'));
  }, [newest, navigation, t]);

  /** The list rests at its end, which for an answer taller than the list is only its sources. */
  function scrollToAnswerStart({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const offset = layout.height + 2 * VERTICAL_PADDING - listHeight.current;
    if (offset > 0) list.current?.scrollToOffset({ offset, animated: false });
  }

  function renderMessage({
    item: message,
    index,
  }: ListRenderItemInfo<ThreadMessage>): ReactElement {
    if (message.role === 'user') {
      return <QuestionBubble text={message.text} scopeTitle={message.scopeTitle} />;
    }
    const question = messages[index + 1]?.text ?? '';
    const isNewAnswer = index === 0 && message.id !== initialId;
    return (
      <View onLayout={isNewAnswer ? scrollToAnswerStart : undefined}>
        <AnswerCard
          message={message}
          onSearch={() =>
            navigation.navigate('Tabs', {
              screen: 'Search',
              params: { query: extractKeywords(question) },
            })
          }
        />
      </View>
    );
  }

  return (
    <FlatList
      ref={list}
      inverted
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={renderMessage}
      ListHeaderComponent={
        hasStatus ? (
          <View style={styles.status}>
            {openQuestion && <OpenQuestionView question={openQuestion} />}
            {!isAIAvailable && <AskUnsupported isCompact />}
          </View>
        ) : null
      }
      onEndReached={onEndReached}
      onLayout={(event) => (listHeight.current = event.nativeEvent.layout.height)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so `flex-end` puts a short thread at the top.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingVertical: VERTICAL_PADDING,
  },
  status: { gap: SPACING.md },
});
