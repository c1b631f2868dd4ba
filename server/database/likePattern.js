/** Returns a LIKE pattern that matches values containing `text` literally. */
export const buildContainsPattern = text =>
  `%${text.replace(/[\\%_]/g, '\\$&')}%`;
