import { isIos } from '../doubles/nativeModule.js';
import { dialogs } from '../doubles/systemDialogs.js';
import { adapters, getPage, selectDriver } from '../support/adapterContract.js';

const MESSAGE = { subject: 'Invitation', text: 'Your code' };

const driver = selectDriver({
  native: {
    detectsCancellation: isIos,
    prepareAnswer: isCancelled => Object.assign(dialogs, { isCancelled }),
    getSharedContent: () => dialogs.sharedContent,
  },
  browser: {
    detectsCancellation: true,
    // Chromium on Linux has no share sheet.
    prepareAnswer: isCancelled =>
      getPage().evaluate(`void Object.assign(navigator, {
        canShare: () => true,
        async share({ title, text, files: [file] = [] }) {
          if (${isCancelled}) throw new DOMException('Share canceled', 'AbortError');
          window.sharedContent = file ? { fileName: file.name, content: await file.text() } : { subject: title, text };
        },
      })`),
    getSharedContent: () => getPage().evaluate('sharedContent'),
  },
});

test.each(['first', 'second'])(
  'shares the %s version of a file under the given name',
  async content => {
    const fileName = 'Estimate 1.pdf';
    await driver.prepareAnswer(false);
    await adapters.fileSystem.writeBase64('estimates/stored', btoa(content));
    const uri = await adapters.fileSystem.getUri('estimates/stored');
    expect(
      await adapters.shareSheet.shareFile({
        uri,
        fileName,
        mimeType: 'application/pdf',
      }),
    ).toBe(true);
    expect(await driver.getSharedContent()).toEqual({ fileName, content });
  },
);

test('shares text with its subject', async () => {
  await driver.prepareAnswer(false);
  expect(await adapters.shareSheet.shareText(MESSAGE)).toBe(true);
  expect(await driver.getSharedContent()).toEqual(MESSAGE);
});

test('resolves false for a cancellation only where the system detects one', async () => {
  await driver.prepareAnswer(true);
  expect(await adapters.shareSheet.shareText(MESSAGE)).toBe(
    !driver.detectsCancellation,
  );
});
