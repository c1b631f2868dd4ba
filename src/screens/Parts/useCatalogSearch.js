import { removeUnstorableCharacters } from '@sightglass/domain/schemas';
import { useEffect, useState } from 'react';
import { useServerResource } from '../../hooks/useServerResource.js';

const DEBOUNCE_MS = 200;

/** A `useServerResource` result for `query`. The previous matches stay while the next ones load. */
export function useCatalogSearch(query) {
  const [search, setSearch] = useState({ query });
  const resource = useServerResource(
    `/catalog?q=${encodeURIComponent(removeUnstorableCharacters(search.query))}`,
  );
  const data = resource.isLoading ? search.previousData : resource.data;

  useEffect(() => {
    const timer = setTimeout(
      () => setSearch({ query, previousData: data }),
      DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [query, data]);

  return { ...resource, data, searchedQuery: search.query };
}
