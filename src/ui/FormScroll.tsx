import { useRef, type ReactElement } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';

import { gaps } from './theme';

/** A ScrollView that keeps the focused field in view when the keyboard shortens it. */
export function FormScroll(props: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null as never);
  const offset = useRef(0);

  // Android and browsers do this by themselves.
  const revealField = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const y = Math.min(top, top + height + gaps.xxl - layout.height);
        if (y > offset.current) scroller.current?.scrollTo({ y });
      },
      // The focused field belongs to another view.
      () => undefined,
    );
  };
  const ios: ScrollViewProps = {
    innerViewRef: content,
    onLayout: revealField,
    scrollEventThrottle: 100,
    onScroll: (event) => {
      offset.current = event.nativeEvent.contentOffset.y;
    },
    keyboardDismissMode: 'interactive',
  };

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      {...(Platform.OS === 'ios' && ios)}
      {...props}
    />
  );
}
