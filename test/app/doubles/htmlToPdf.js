import { importPackage } from '../support/nodeRealm.js';
import { writeTemporaryFile } from './disk.js';
import { defineNativeModule } from './nativeModule.js';

defineNativeModule('HtmlToPdf', {
  async convert({ width = 612, height = 792 }) {
    const { PDFDocument } = await importPackage('pdf-lib');
    const pdf = await PDFDocument.create();
    pdf.addPage().setSize(width, height);
    return { filePath: writeTemporaryFile(await pdf.save(), 'print.pdf') };
  },
});
