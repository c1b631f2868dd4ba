const PROHIBITION_PATTERN =
  /\b(?:never|avoid|(?:do|must|should|shall) ?n[o'’]t)\b/i;

const OPPOSITE_PATTERNS = [
  ['open(?:s|ed)?', 'close[sd]?|shut'],
  ['on', 'off'],
  [
    'above|over|more|higher|greater|(?<=at )most|max(?:imum)?',
    'below|under|less|lower|least|min(?:imum)?',
  ],
  ['increase|raise', 'decrease|reduce|lower'],
  ['before', 'after'],
  ['clockwise', '(?:counter|anti)clockwise'],
  ['tighten', 'loosen'],
  ['(?:re)?connect', 'disconnect'],
  ['add|install', 'remove|recover'],
  ['inlet|suction', 'outlet|discharge'],
  ['high', 'low'],
].map(pair => pair.map(words => new RegExp(`\\b(?:${words})\\b`, 'i')));

/** True when `text` drops or adds a prohibition of `source`, or has the opposite of one of its words in place of that word. */
export function reversesInstruction(text, source) {
  const [claim, original] = [text, source].map(value =>
    value.replace(/(counter|anti)[- ]/gi, '$1'),
  );
  const isSwapped = (added, replaced) =>
    added.test(claim) && !added.test(original) && replaced.test(original);
  return (
    PROHIBITION_PATTERN.test(claim) !== PROHIBITION_PATTERN.test(original) ||
    OPPOSITE_PATTERNS.some(
      ([first, second]) => isSwapped(first, second) || isSwapped(second, first),
    )
  );
}
