const removeWhitespace = text => text.replace(/\s/g, '');

// Lines are compared one by one, because an excerpt can skip or reorder the lines of its page.
function isExcerptOnPage(excerpt, { lines }) {
  const pageText = removeWhitespace(lines.map(line => line.text).join(''));
  const excerptLines = excerpt.split('\n').map(removeWhitespace);
  const { length } = excerptLines.join('');
  return (
    length > 0 &&
    length <= pageText.length &&
    excerptLines.every(line => pageText.includes(line))
  );
}

/** Returns null when the stored manual contradicts `citation`. A missing manual or an unread page contradicts nothing. */
async function checkCitation(manuals, citation) {
  const manual = citation && (await manuals.findManual(citation.manualId));
  if (manual?.status !== 'ready') {
    return citation;
  }
  const [page] = await manuals.listPages(manual.id, { page: citation.page });
  const isContradicted =
    !page ||
    (page.textStatus === 'read' && !isExcerptOnPage(citation.excerpt, page));
  return isContradicted ? null : { ...citation, manualTitle: manual.title };
}

/** Returns a record `service` that checks the `restoredCitations` of a create body against the stored manuals. */
export const addCitationCheck = (service, manuals) => ({
  ...service,
  async create(user, input) {
    const restoredCitations = input.restoredCitations && [];
    for (const citation of input.restoredCitations ?? []) {
      restoredCitations.push(await checkCitation(manuals, citation));
    }
    return service.create(user, { ...input, restoredCitations });
  },
});
