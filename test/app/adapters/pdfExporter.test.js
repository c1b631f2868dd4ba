import '../doubles/htmlToPdf.js';
import { adapters } from '../support/adapterContract.js';
import { importPackage } from '../support/nodeRealm.js';

test('prints on the given paper to a URI that the file system imports', async () => {
  const paper = { width: 576, height: 864 };
  const uri = await adapters.pdfExporter.exportPdf({
    html: '<p>Estimate</p>',
    ...paper,
  });
  await adapters.fileSystem.importFile(uri, 'estimates/printed.pdf');
  const { PDFDocument } = await importPackage('pdf-lib');
  const pdf = await PDFDocument.load(
    await adapters.fileSystem.readBase64('estimates/printed.pdf'),
  );
  expect(pdf.getPages().map(page => page.getSize())).toEqual([paper]);
});
