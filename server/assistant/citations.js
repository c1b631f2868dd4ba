// The forms in which models cite: [1], [1, 2], [1-3], [^1], [passage 1], (passage 1) and 【1】.
const MODEL_MARKER_PATTERN =
  /( ?)(?:[[【]\^?(?:passages? )?|\(passages? )(\d{1,2}(?: ?(?:[,;–-]|and) ?\d{1,2})*)[\]】)]/gi;

function parsePassageNumbers(list) {
  return list.split(/[,;]|and/i).flatMap(item => {
    const [first, last = first] = item.split(/[–-]/).map(Number);
    return Array.from(
      { length: Math.max(1, last - first + 1) },
      (_, index) => first + index,
    );
  });
}

/** Builds a Citation from a retrieved passage. No field comes from the model. */
export const buildCitation = ({
  manualId,
  manualTitle,
  page,
  excerpt,
  rectangles,
}) => ({
  manualId,
  manualTitle,
  page,
  excerpt,
  rectangles,
});

/** Returns the 1-based passage numbers that model output cites. */
export const listCitedNumbers = text =>
  [...text.matchAll(MODEL_MARKER_PATTERN)].flatMap(match =>
    parsePassageNumbers(match[2]),
  );

/** Replaces each passage number in model output by the marker `formatMarker(number)`, which may be empty. */
export const replaceMarkers = (text, formatMarker) =>
  text.replace(MODEL_MARKER_PATTERN, (_, space, list) => {
    const markers = parsePassageNumbers(list).map(formatMarker).join('');
    return markers && space + markers;
  });

export const removeMarkers = text => replaceMarkers(text, () => '');
