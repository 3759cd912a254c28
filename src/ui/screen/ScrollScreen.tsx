import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../tokens';
import { QueryFallback, type QueryFallbackProps } from './QueryFallback';
import { ScreenFrame, type ScreenFrameProps, useContentPadding } from './ScreenFrame';

interface ScrollScreenProps extends ScreenFrameProps, Partial<QueryFallbackProps> {
  /** The content ends with a field. While the keyboard is open, that field and its error stay in view. */
  isForm?: boolean;
}

/** The root of a screen with a bounded amount of content. */
export function ScrollScreen({
  query,
  errorMessage,
  skeleton,
  isForm,
  children,
  ...frameProps
}: PropsWithChildren<ScrollScreenProps>): ReactElement {
  const contentPadding = useContentPadding(frameProps.maxWidth);
  const scrollView = useRef<ScrollView>(null);
  function revealField(): void {
    if (isForm && Keyboard.isVisible()) {
      scrollView.current?.scrollToEnd();
    }
  }
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        onLayout={revealField}
        onContentSizeChange={revealField}
        contentContainerStyle={[contentPadding, styles.content, isForm && styles.form]}
      >
        {query && query.status !== 'success' ? (
          <QueryFallback query={query} errorMessage={errorMessage} skeleton={skeleton} />
        ) : (
          children
        )}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md },
  form: { paddingBottom: SPACING.sm },
});
