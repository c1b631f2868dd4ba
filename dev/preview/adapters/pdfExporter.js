export const pdfExporter = {};
