/** In a stored reply, `[2]` refers to the second of its `citations`. */
const CITATION_MARKER_PATTERN = / ?(?<!\\)\[\d{1,2}\]/g;

export const removeCitationMarkers = text =>
  text.replace(CITATION_MARKER_PATTERN, '');
