const OPENING_TAG = '<think>';
const CLOSING_TAG = '</think>';

/** Returns the length of the longest suffix of `text` that starts `tag`. */
function getPartialTagLength(text, tag) {
  const suffix = text.slice(Math.max(0, text.lastIndexOf('<')));
  return tag.startsWith(suffix) ? suffix.length : 0;
}

/** Yields the text of `chunks` outside `<think>` blocks. A tag may span chunks. */
export async function* removeReasoning(chunks) {
  let buffer = '';
  let isReasoning = false;
  for await (const chunk of chunks) {
    buffer += chunk;
    for (;;) {
      const tag = isReasoning ? CLOSING_TAG : OPENING_TAG;
      const tagIndex = buffer.indexOf(tag);
      const endIndex =
        tagIndex < 0
          ? buffer.length - getPartialTagLength(buffer, tag)
          : tagIndex;
      if (!isReasoning && endIndex > 0) {
        yield buffer.slice(0, endIndex);
      }
      if (tagIndex < 0) {
        buffer = buffer.slice(endIndex);
        break;
      }
      buffer = buffer.slice(tagIndex + tag.length);
      isReasoning = !isReasoning;
    }
  }
}
