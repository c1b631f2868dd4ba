import { startPreviewServer } from '../support/previewServer.js';

export default async function setUpPreview() {
  const previewServer = await startPreviewServer();
  process.env.PREVIEW_URL = previewServer.url;
  return previewServer.close;
}
