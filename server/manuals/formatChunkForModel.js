/** Returns the text that the embedding model and the reranker read: the section title, then the unwrapped lines. */
export function formatChunkForModel({ sectionTitle, text }) {
  const unwrapped = text
    .replace(/([a-z])-\n(?=[a-z])/gi, '$1')
    .replaceAll('\n', ' ');
  return unwrapped.includes(sectionTitle)
    ? unwrapped
    : `${sectionTitle}. ${unwrapped}`;
}
