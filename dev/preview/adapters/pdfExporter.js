import axios from 'axios';

export const pdfExporter = {
  /** A page cannot print to a file, so the preview's server does (see pdfRendererPlugin.js). */
  async exportPdf(printJob) {
    const response = await axios.post('/print-pdf', printJob, {
      responseType: 'blob',
    });
    return URL.createObjectURL(response.data);
  },
};
