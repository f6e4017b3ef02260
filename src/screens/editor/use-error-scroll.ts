import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import {
  KeyboardController,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import type { DraftErrors } from '@/lib/drafts/draft';

/** How much of a field, measured from its bottom, is scrolled into view. */
const VISIBLE_FIELD_HEIGHT = 320;

type FieldName = keyof DraftErrors;

interface ErrorScroll {
  scrollView: RefObject<KeyboardAwareScrollViewRef | null>;
  /** The `onLayout` of a field that is a direct child of the scroll view. */
  measureField(name: FieldName, event: LayoutChangeEvent): void;
  scrollToError(name: FieldName): void;
}

/** Scrolls to the bottom of a field, where its error is. */
export function useErrorScroll(): ErrorScroll {
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const bottomOffsets = useRef({ title: 0, body: 0, summary: 0 });

  return {
    scrollView,
    measureField(name, { nativeEvent: { layout } }) {
      bottomOffsets.current[name] = layout.y + layout.height;
    },
    scrollToError(name) {
      const y = Math.max(bottomOffsets.current[name] - VISIBLE_FIELD_HEIGHT, 0);
      // While the keyboard closes, the scroll view sets its own offset.
      void KeyboardController.dismiss().then(() =>
        scrollView.current?.scrollTo({ y, animated: false }),
      );
    },
  };
}
