import { PDFHexString, PDFName } from 'pdf-lib';

/** Adds top-level bookmarks to a pdf-lib document. `entries` are `{title, reference}`, with a page's reference. */
export function addOutline({ context, catalog }, entries) {
  const root = context.nextRef();
  const references = entries.map(() => context.nextRef());
  entries.forEach(({ title, reference }, index) =>
    context.assign(
      references[index],
      context.obj({
        Title: PDFHexString.fromText(title),
        Parent: root,
        Prev: references[index - 1],
        Next: references[index + 1],
        Dest: [reference, 'Fit'],
      }),
    ),
  );
  context.assign(
    root,
    context.obj({
      Type: 'Outlines',
      First: references[0],
      Last: references.at(-1),
      Count: entries.length,
    }),
  );
  catalog.set(PDFName.of('Outlines'), root);
}
