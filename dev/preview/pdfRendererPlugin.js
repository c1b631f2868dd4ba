import { json } from 'node:stream/consumers';
import { createPdfPrinter } from '../pdfPrinter.js';

/** Serves `POST /print-pdf`, the preview's stand-in for the system's print engine. It does not involve the API. */
export function createPdfRendererPlugin() {
  function mountPrinter({ middlewares, httpServer }) {
    const printer = createPdfPrinter();
    httpServer.once('close', printer.close);
    middlewares.use('/print-pdf', async (request, response, next) => {
      if (
        request.method !== 'POST' ||
        request.headers['sec-fetch-site'] !== 'same-origin'
      ) {
        response.writeHead(403).end();
        return;
      }
      try {
        const pdf = await printer.printPdf(await json(request));
        response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
      } catch (error) {
        next(error);
      }
    });
  }

  return {
    name: 'pdf-renderer',
    configureServer: mountPrinter,
    configurePreviewServer: mountPrinter,
  };
}
