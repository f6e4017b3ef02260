import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/button';
import { EmptyState } from '@/components/molecules/empty-state';
import { ListGroup } from '@/components/molecules/list-group';
import { ListRow } from '@/components/molecules/list-row';
import { useSuggestQuestionsQuery } from '@/store/chat-api';
import { useCountItemsQuery } from '@/store/items-api';

interface AskIntroProps {
  isScoped: boolean;
  onAsk(text: string, scopeItemId: string | null): void;
}

/** What Ask shows before the first question. */
export function AskIntro({ isScoped, onAsk }: AskIntroProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: itemCount } = useCountItemsQuery();
  const { data: suggestions = [] } = useSuggestQuestionsQuery(undefined, { skip: !useIsFocused() });

  if (itemCount === 0) {
    return (
      <EmptyState
        icon="ask"
        title={t('ask.emptyLibraryTitle')}
        message={t('ask.emptyLibraryMessage')}
      >
        <Button
          label={t('ask.emptyLibraryAction')}
          isCompact
          onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
        />
      </EmptyState>
    );
  }

  return (
    <>
      <EmptyState
        icon="ai"
        title={t(isScoped ? 'ask.scopedIntroTitle' : 'ask.introTitle')}
        message={t('ask.introMessage')}
      />
      {!isScoped && suggestions.length > 0 && (
        <ListGroup title={t('ask.suggestions')}>
          {suggestions.map((suggestion) => {
            const isItem = suggestion.kind === 'item';
            const text = isItem
              ? t('ask.suggestItem', { title: suggestion.title })
              : t('ask.suggestTag', { name: suggestion.name });
            return (
              <ListRow
                key={isItem ? suggestion.itemId : text}
                title={text}
                onPress={() => onAsk(text, isItem ? suggestion.itemId : null)}
              />
            );
          })}
        </ListGroup>
      )}
    </>
  );
}
