/** Returns the words and numbers of `text` in lower case. */
export const listWords = text =>
  text
    .toLowerCase()
    .replaceAll('’', "'")
    .match(/[\p{L}\d]+(?:['./-][\p{L}\d]+)*/gu) ?? [];
