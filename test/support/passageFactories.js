/** An empty string in `lines` is a vertical gap. */
export function buildPassage(page, sectionTitle, lines) {
  const text = lines.filter(Boolean).join('\n');
  const rectangles = lines
    .map((line, index) => ({
      x: 0.1,
      y: index * 0.02,
      width: line.length / 100,
      height: 0.015,
    }))
    .filter(({ width }) => width > 0);
  return {
    manualId: 'manual',
    manualTitle: 'Pump manual',
    page,
    sectionTitle,
    text,
    excerpt: text,
    rectangles,
  };
}
