import {MIN_SEARCH_LENGTH} from '@patli/domain';
import {useCallback, useState} from 'react';
import {useDebouncedCallback} from 'use-debounce';

const DEBOUNCE_MS = 300;

type SearchText = {
  text: string;
  /** What to search for: null until enough has been typed and the typing has paused. */
  query: string | null;
  type: (text: string) => void;
  /** Searches without waiting, and gives the query. */
  enter: (text: string) => string | null;
};

const toQuery = (text: string): string | null =>
  text.trim().length >= MIN_SEARCH_LENGTH ? text.trim() : null;

export const useSearchText = (): SearchText => {
  const [text, setText] = useState('');
  const [query, setQuery] = useState<string | null>(null);
  const setQuerySoon = useDebouncedCallback(setQuery, DEBOUNCE_MS);

  const enter = useCallback(
    (next: string) => {
      setQuerySoon.cancel();
      setText(next);
      setQuery(toQuery(next));
      return toQuery(next);
    },
    [setQuerySoon],
  );

  const type = (next: string): void => {
    if (!toQuery(next)) return void enter(next);
    setText(next);
    setQuerySoon(toQuery(next));
  };

  return {text, query, type, enter};
};
