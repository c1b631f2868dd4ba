import { dialogs } from '../doubles/systemDialogs.js';
import { adapters, getPage, selectDriver } from '../support/adapterContract.js';

/** Answers the next picker with `pickedFile`, or cancels it for null. */
const prepareAnswer = selectDriver({
  native: pickedFile =>
    Object.assign(dialogs, { pickedFile, isCancelled: !pickedFile }),
  async browser(pickedFile) {
    getPage().once('filechooser', chooser =>
      pickedFile
        ? chooser.setFiles(pickedFile)
        : chooser
            .element()
            .evaluate(input => input.dispatchEvent(new Event('cancel'))),
    );
    // Playwright starts intercepting with its next round trip.
    await getPage().title();
  },
});

test('resolves the name, the size and a URI that the file system imports', async () => {
  const name = 'RT-48 208/230 V 100%.pdf';
  const buffer = Buffer.from('%PDF-');
  await prepareAnswer({ name, mimeType: 'application/pdf', buffer });
  const { uri, ...file } = await adapters.documentPicker.pickFile({
    kind: 'pdf',
  });
  expect(file).toEqual({ name, size: 5 });
  await adapters.fileSystem.importFile(uri, 'picked/manual');
  expect(await adapters.fileSystem.readText('picked/manual')).toBe('%PDF-');
});

test('resolves null when cancelled', async () => {
  await prepareAnswer(null);
  expect(
    await adapters.documentPicker.pickFile({ kind: 'spreadsheet' }),
  ).toBeNull();
});
