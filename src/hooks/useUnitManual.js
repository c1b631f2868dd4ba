import { matchManual } from '@sightglass/domain/manuals/manualMatching';
import { useMemo } from 'react';
import { getManualUrl } from '../services/manuals/manualFiles.js';
import { useManualLibrary } from './useManualLibrary.js';
import { useServerResource } from './useServerResource.js';

const NO_MATCH = { manual: null, suggestions: [] };

/**
 * Returns `{manual, suggestions, isLoading}` for a unit, or for null. A unit that the server has not seen yet is matched
 * against the stored library, by the server's rule.
 */
export function useUnitManual(unit) {
  const { manualId, manufacturer, model, isPending = true } = unit ?? {};
  const library = useManualLibrary({
    skipsRefresh: !model || Boolean(manualId),
  });
  const match = useMemo(() => {
    const manuals = library.data ?? [];
    if (manualId) {
      return { ...NO_MATCH, manual: manuals.find(({ id }) => id === manualId) };
    }
    const localMatch = model
      ? matchManual(manuals, { manufacturer, model })
      : NO_MATCH;
    return isPending ? localMatch : { ...localMatch, manual: null };
  }, [library.data, manualId, manufacturer, model, isPending]);

  // The library omits an archived manual, and one that became ready after the last refresh.
  const isUnlisted = Boolean(manualId) && !match.manual && !library.isLoading;
  const unlisted = useServerResource(getManualUrl(manualId), {
    isCached: true,
    skip: !isUnlisted,
  });

  return {
    manual: (isUnlisted ? unlisted.data : match.manual) ?? null,
    suggestions: match.suggestions,
    isLoading: library.isLoading || unlisted.isLoading,
  };
}
