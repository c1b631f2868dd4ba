/** In a stored reply, `[2]` refers to the second of its `citations`. */
const CITATION_MARKER_PATTERN = / ?(?<!\\)\[(\d{1,2})\]/g;

export const removeCitationMarkers = text =>
  text.replace(CITATION_MARKER_PATTERN, '');

/** Returns text at even indexes and the citation numbers between it at odd indexes. */
export const splitAtCitationMarkers = text =>
  text.split(CITATION_MARKER_PATTERN);
