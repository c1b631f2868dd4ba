import { chromium } from '@playwright/test';
import { getChromiumOptions } from './chromium.js';

const POINTS_PER_INCH = 72;

/** Prints HTML with a Chromium that starts on first use. The printed page runs no script and loads no resource. */
export function createPdfPrinter() {
  let pendingBrowser = null;

  async function launchBrowser() {
    const forgetBrowser = () => {
      pendingBrowser = null;
    };
    pendingBrowser = chromium.launch({
      ...getChromiumOptions(),
      handleSIGINT: false,
      handleSIGTERM: false,
      handleSIGHUP: false,
    });
    pendingBrowser.then(
      browser => browser.once('disconnected', forgetBrowser),
      forgetBrowser,
    );
    return pendingBrowser;
  }

  return {
    /** `width` and `height` are in points. Resolves the PDF's bytes. */
    async printPdf({ html, width, height }) {
      const browser = await (pendingBrowser ?? launchBrowser());
      const page = await browser.newPage({
        javaScriptEnabled: false,
        offline: true,
      });
      try {
        await page.route('**', route => route.abort());
        await page.setContent(html);
        return await page.pdf({
          width: `${width / POINTS_PER_INCH}in`,
          height: `${height / POINTS_PER_INCH}in`,
          printBackground: true,
        });
      } finally {
        await page.close();
      }
    },

    close: async () => (await pendingBrowser)?.close(),
  };
}
