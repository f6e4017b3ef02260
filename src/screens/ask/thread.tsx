import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, FlatList, StyleSheet } from 'react-native';

import { GUTTER, SPACING } from '@/constants/theme';
import { extractKeywords } from '@/lib/ask/extract-keywords';
import type { ThreadMessage } from '@/lib/chat/read-thread';
import type { OpenQuestion } from '@/store/ask/ask-slice';

import { AnswerCard } from './answer-card';
import { OpenQuestionView } from './open-question-view';
import { QuestionBubble } from './question-bubble';

interface ThreadProps {
  /** Newest first. */
  messages: readonly ThreadMessage[];
  openQuestion: OpenQuestion | null;
  onEndReached(): void;
}

export function Thread({ messages, openQuestion, onEndReached }: ThreadProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useRef<FlatList<ThreadMessage>>(null);
  const [newest] = messages;
  const announcedId = useRef(newest?.id);
  const hasOpenQuestion = openQuestion !== null;

  useEffect(() => {
    if (hasOpenQuestion) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [hasOpenQuestion]);

  useEffect(() => {
    if (!newest || newest.id === announcedId.current) return;
    announcedId.current = newest.id;
    // The answer itself is not spoken, because the lock may cover the screen by now.
    if (navigation.isFocused()) AccessibilityInfo.announceForAccessibility(t('ask.replyArrived'));
  }, [newest, navigation, t]);

  function renderMessage({
    item: message,
    index,
  }: {
    item: ThreadMessage;
    index: number;
  }): ReactElement {
    if (message.role === 'user')
      return <QuestionBubble text={message.text} scopeTitle={message.scopeTitle} />;
    const query = extractKeywords(messages[index + 1]?.text ?? '');
    return (
      <AnswerCard
        message={message}
        onSearch={() => navigation.navigate('Tabs', { screen: 'Search', params: { query } })}
      />
    );
  }

  return (
    <FlatList
      ref={list}
      inverted
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={renderMessage}
      ListHeaderComponent={openQuestion && <OpenQuestionView question={openQuestion} />}
      onEndReached={onEndReached}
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
    paddingVertical: SPACING.sm,
  },
});
