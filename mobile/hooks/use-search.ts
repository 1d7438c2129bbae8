import { useState } from 'react';

import { useDebouncedValue } from './use-debounced-value';

interface SearchState {
  searchText: string;
  setSearchText(text: string): void;
  /** `searchText`, trimmed and debounced for a query. Undefined when it is blank. */
  search: string | undefined;
}

export function useSearch(): SearchState {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  return { searchText, setSearchText, search };
}
