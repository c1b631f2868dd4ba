import { generatePDF } from 'react-native-html-to-pdf';

export const pdfExporter = {
  /** Prints `html` without margins on pages of `width` by `height` points. Resolves the URI of a temporary file. */
  async exportPdf({ html, width, height }) {
    const { filePath } = await generatePDF({
      html,
      width,
      height,
      padding: 0,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    });
    return `file://${filePath}`;
  },
};
