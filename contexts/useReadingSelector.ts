import { useIsFocused } from '@react-navigation/native';
import { useRef, useSyncExternalStore } from 'react';
import type { ReadingState } from '../services/ReadingStore';
import { useListeningServices } from './ListeningContext';

function subscribeToNothing(): () => void {
  return () => {};
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isShallowEqual(left: unknown, right: unknown): boolean {
  if (!isObject(left) || !isObject(right) || left === right) {
    return Object.is(left, right);
  }
  const keys = Object.keys(left);
  return (
    keys.length === Object.keys(right).length &&
    keys.every(key => Object.is(left[key], right[key]))
  );
}

/**
 * Readings arrive 20 times a second. The calling component renders only if the
 * selected value changes, compared one level deep, and only while its screen is on top.
 */
export function useReadingSelector<Value>(
  selectValue: (state: ReadingState) => Value,
): Value {
  const { readingStore } = useListeningServices();
  const isFocused = useIsFocused();
  const cache = useRef<{ value: Value } | null>(null);

  function getValue(): Value {
    const value = selectValue(readingStore.getState());
    if (cache.current === null || !isShallowEqual(cache.current.value, value)) {
      cache.current = { value };
    }
    return cache.current.value;
  }

  return useSyncExternalStore(
    isFocused ? readingStore.subscribe : subscribeToNothing,
    getValue,
  );
}
