const MAX_AUTOMATIC_BYTES = 2 * 1024 ** 3;

/**
 * Returns the manuals whose index and whose PDF are missing, most urgent first: those that the user keeps, then those of
 * open jobs, up to MAX_AUTOMATIC_BYTES of PDFs.
 *
 * @param {object[]} manuals kept manuals and manuals of open jobs, the newest job's first
 * @param {object} states download states by manual id
 */
export function planManualDownloads(manuals, states) {
  const kept = manuals.filter(({ id }) => states[id]?.isKept);
  let automaticBytes = 0;
  const automatic = manuals
    .filter(({ id }) => !states[id]?.isKept && !states[id]?.isRemoved)
    .filter(
      ({ fileBytes }) => (automaticBytes += fileBytes) <= MAX_AUTOMATIC_BYTES,
    );
  const required = [...kept, ...automatic];
  return {
    indexes: required.filter(
      ({ id, indexVersion }) => (states[id]?.indexVersion ?? 0) < indexVersion,
    ),
    pdfs: required.filter(({ id }) => states[id]?.pdfProgress !== 1),
  };
}
