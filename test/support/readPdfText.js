import {
  pdfium,
  runtime,
  withDocument,
  withMemory,
  withPage,
} from '../../server/manuals/pdf/pdfium.js';

function readPageText(page) {
  const textPage = pdfium.FPDFText_LoadPage(page);
  const characterCount = pdfium.FPDFText_CountChars(textPage);
  const text = withMemory(4 * (characterCount + 1), pointer => {
    pdfium.FPDFText_GetText(textPage, 0, characterCount, pointer);
    return runtime.UTF16ToString(pointer);
  });
  pdfium.FPDFText_ClosePage(textPage);
  return text.replace(/\s+/g, ' ');
}

/** Returns the text of each page, with each run of whitespace as one space. */
export const readPdfText = filePath =>
  withDocument(filePath, document =>
    Array.from({ length: pdfium.FPDF_GetPageCount(document) }, (_, index) =>
      withPage(document, index + 1, readPageText),
    ),
  );
