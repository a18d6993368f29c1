import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import { SEARCH_DEBOUNCE_MS } from '@/components/SearchField';

/** Holds the text of a `SearchField`. `searchQuery` is that text, trimmed and debounced. */
export function useSearchQuery() {
  const [typedQuery, setTypedQuery] = useState('');
  const [searchQuery] = useDebounce(typedQuery.trim(), SEARCH_DEBOUNCE_MS);
  return { typedQuery, setTypedQuery, searchQuery };
}
