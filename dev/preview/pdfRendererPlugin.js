export const createPdfRendererPlugin = () => ({ name: 'pdf-renderer' });
