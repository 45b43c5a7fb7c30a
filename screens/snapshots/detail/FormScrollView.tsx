import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import type { Dispatch, ReactElement, ReactNode, SetStateAction } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import styled from 'styled-components/native';

/** Space between the focused field and the keyboard. */
const FIELD_MARGIN = 8;

interface FormViewport {
  /** The tallest field that fits above the keyboard. */
  maxFieldHeight: number;
  setFocusedField: Dispatch<SetStateAction<View | null>>;
}

const FormViewportContext = createContext<FormViewport | null>(null);

/**
 * Shrinks to the space above the keyboard and keeps the whole focused field in
 * it. Android needs the padding too, since an edge-to-edge window is not resized.
 * Its parent must start at the top of the window.
 */
export function FormScrollView({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const [focusedField, setFocusedField] = useState<View | null>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);

  useEffect(() => {
    if (focusedField === null || contentRef.current === null) {
      return;
    }
    focusedField.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const minOffset = y + height + FIELD_MARGIN - viewportHeight;
      const offset = Math.max(minOffset, Math.min(scrollOffsetRef.current, y));
      scrollViewRef.current?.scrollTo({ y: offset });
    });
  }, [focusedField, viewportHeight, contentHeight]);

  const viewport = useMemo(
    () => ({ maxFieldHeight: viewportHeight - FIELD_MARGIN, setFocusedField }),
    [viewportHeight],
  );

  return (
    <KeyboardFrame behavior="padding">
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        // iOS has no back button, and Return in a multiline field adds a line.
        keyboardDismissMode={Platform.OS === 'ios' ? 'on-drag' : 'none'}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => {
          scrollOffsetRef.current = nativeEvent.contentOffset.y;
        }}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        <View ref={contentRef} collapsable={false}>
          <FormViewportContext value={viewport}>{children}</FormViewportContext>
        </View>
      </ScrollView>
    </KeyboardFrame>
  );
}

export function useFormViewport(): FormViewport {
  const viewport = useContext(FormViewportContext);
  if (viewport === null) {
    throw new Error('useFormViewport requires a FormScrollView ancestor.');
  }
  return viewport;
}

const KeyboardFrame = styled(KeyboardAvoidingView)`
  flex: 1;
`;
