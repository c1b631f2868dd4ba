const normalizeLabel = label =>
  label
    .replace(/\s/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .toLowerCase();

/** Returns the page's printed label where it differs from the physical page number, or null. */
export function getPrintedLabel(manual, page) {
  const label = manual?.pages[page - 1]?.label;
  return label && label !== String(page) ? label : null;
}

/** Lists the pages that `text` can mean: the physical page with that number, then those printed with that label. */
export function findPages(manual, text) {
  const number = /^\d+$/.test(text.trim()) ? Number(text) : null;
  const normalizedText = normalizeLabel(text);
  const labelledPages = manual.pages.filter(
    ({ page, label }) =>
      page !== number && label && normalizeLabel(label) === normalizedText,
  );
  return [manual.pages[number - 1], ...labelledPages]
    .filter(Boolean)
    .map(({ page }) => page);
}
