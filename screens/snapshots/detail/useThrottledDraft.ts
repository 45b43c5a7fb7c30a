import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

/** Each commit rewrites every snapshot, up to 1.5 MB, which is too much work for each keystroke. */
export const COMMIT_INTERVAL_MS = 1000;

interface Draft {
  text: string;
  changeText(text: string): void;
  /** Commits now, if there is uncommitted text. */
  flushText(): void;
}

/**
 * Holds a field's text while it is typed. The first change is committed at once
 * and later ones at most once per interval. Uncommitted text is also committed
 * on unmount and when the app leaves the foreground.
 *
 * @param onCommit Should keep its identity, since a change of it flushes the text.
 */
export function useThrottledDraft(
  initialText: string,
  onCommit: (text: string) => void,
): Draft {
  const [text, setText] = useState(initialText);
  const uncommittedTextRef = useRef<string | null>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout> | undefined>(undefined);

  const flushText = useCallback(() => {
    clearTimeout(timerRef.current);
    timerRef.current = undefined;
    if (uncommittedTextRef.current !== null) {
      onCommit(uncommittedTextRef.current);
      uncommittedTextRef.current = null;
    }
  }, [onCommit]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', flushText);
    return () => {
      subscription.remove();
      flushText();
    };
  }, [flushText]);

  function commitAndStartInterval(): void {
    const hadUncommittedText = uncommittedTextRef.current !== null;
    flushText();
    if (hadUncommittedText) {
      timerRef.current = setTimeout(commitAndStartInterval, COMMIT_INTERVAL_MS);
    }
  }

  function changeText(nextText: string): void {
    setText(nextText);
    uncommittedTextRef.current = nextText;
    if (timerRef.current === undefined) {
      commitAndStartInterval();
    }
  }

  return { text, changeText, flushText };
}
