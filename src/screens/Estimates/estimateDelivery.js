import { createInvalidInputError } from '@sightglass/domain/errors';
import { captureDetails } from '@sightglass/domain/estimates/details';
import {
  buildStatusPatch,
  requireLines,
} from '@sightglass/domain/estimates/patches';
import { nanoid } from 'nanoid';
import pLimit from 'p-limit';
import { NEEDS_CONNECTION_MESSAGE } from '../../services/apiError.js';
import { selectIsOnline } from '../../store/connectionSlice.js';
import {
  loadThumbnails,
  partitionPhotoIds,
  reconcilePhotos,
} from './estimatePhotos.js';
import { buildPrintJob } from './pdf/buildPrintJob.js';

// The native exporter has one web view, and loses or refuses a second request.
const printExclusively = pLimit(1);

// A path names the sending or signature that its PDF shows, since either can come from another tablet.
function getPathSuffix({ sentAt, signedAt, missingPhotoCount }) {
  const version = signedAt
    ? `-signed-${Date.parse(signedAt)}`
    : `-sent-${Date.parse(sentAt)}`;
  return `${version}${missingPhotoCount ? `-missing-${missingPhotoCount}` : ''}.pdf`;
}

/** Returns whether the server has the PDF of this version, with at least the photos that this tablet would print. */
function hasServerPdf(estimate) {
  const { pdfKey, signedAt, isPdfSigned, pdfMissingPhotoCount = 0 } = estimate;
  return (
    (signedAt ? isPdfSigned : Boolean(pdfKey)) &&
    pdfMissingPhotoCount <= estimate.missingPhotoCount
  );
}

const createPdfPath = estimate =>
  `estimates/${nanoid()}${getPathSuffix(estimate)}`;

const explainOfflineError = explanation => error => {
  throw error.isOffline
    ? createInvalidInputError(`${NEEDS_CONNECTION_MESSAGE}: ${explanation}`)
    : error;
};

/** The steps that take an estimate to the customer: preparing, printing, sharing and recording the outcome. */
export function createEstimateDelivery({ workspace, adapters, sender }) {
  const { reader, files, syncEngine, store } = workspace;
  const { patchRecord, setAttachments, uploadRecordFile } = syncEngine.writes;

  /** Resolves the thumbnails that it has printed. */
  async function printPdf(estimate, path) {
    const thumbnails = await loadThumbnails(workspace, estimate).catch(
      explainOfflineError('a photo of this estimate is not on this tablet.'),
    );
    const printJob = buildPrintJob(
      estimate,
      thumbnails.map(({ base64 }) => `data:image/jpeg;base64,${base64}`),
    );
    await files.importFile(
      await printExclusively(() => adapters.pdfExporter.exportPdf(printJob)),
      path,
    );
    return thumbnails;
  }

  /** Returns `source` with the `pdfPath` of its current PDF: the local one, else the server's, else a new print. */
  async function attachPdf(source) {
    const { missingPhotoIds } = await partitionPhotoIds(workspace, source);
    const estimate = { ...source, missingPhotoCount: missingPhotoIds.length };
    const cached = [{ ...source, missingPhotoCount: 0 }, estimate].find(
      version => source.pdfPath?.endsWith(getPathSuffix(version)),
    );
    if (cached) {
      return cached;
    }
    const pdfPath = createPdfPath(estimate);
    let printedThumbnails;
    if (hasServerPdf(estimate) && selectIsOnline(store.getState())) {
      await files
        .download(`/media/${estimate.pdfKey}`, pdfPath, { idleTimeoutMs: 3000 })
        .catch(() => printPdf(estimate, pdfPath));
    } else {
      printedThumbnails = await printPdf(estimate, pdfPath);
    }
    await setAttachments('estimates', estimate.id, { pdfPath });
    return { ...estimate, pdfPath, printedThumbnails };
  }

  const uploadPdf = ({ id, pdfPath, sentAt, signedAt, missingPhotoCount }) =>
    uploadRecordFile('estimates', id, {
      action: 'pdf',
      field: 'pdfPath',
      path: pdfPath,
      fields: { sentAt, signedAt, missingPhotoCount },
    });

  return {
    /** Reads the estimate as the customer is to see it. A draft gets the `details` and photos that sending it now would fix. */
    async prepareEstimate(id) {
      let estimate = await reader.find('estimates', id);
      if (estimate.status !== 'draft') {
        return estimate;
      }
      requireLines(estimate);
      if (!estimate.number) {
        await syncEngine
          .flushJob(estimate.jobId)
          .catch(explainOfflineError('this estimate has no number yet.'));
        estimate = await reader.find('estimates', id);
      }
      return {
        ...estimate,
        ...(await captureDetails(reader, estimate, sender)),
        ...(await partitionPhotoIds(workspace, estimate)),
        pdfPath: null,
      };
    },

    /** Opens the share sheet with the PDF of a prepared estimate. Resolves the estimate, or null when it was not shared. */
    async shareEstimate(prepared) {
      const estimate = await attachPdf(prepared);
      const { status, isPending, pdfPath, details } = estimate;
      if (status !== 'draft' && !isPending && !hasServerPdf(estimate)) {
        await uploadPdf(estimate);
      }
      const isShared = await adapters.shareSheet.shareFile({
        uri: await files.getUri(pdfPath),
        fileName: `Estimate-${details.number}.pdf`,
        mimeType: 'application/pdf',
      });
      return isShared ? estimate : null;
    },

    /** Stores a prepared estimate with `outcome`: a status and any signature. Resolves the estimate with `outcome`. */
    async saveOutcome(prepared, outcome) {
      if (prepared.status === 'draft') {
        await reconcilePhotos(workspace, prepared);
      }
      const estimate = { ...prepared, ...outcome, isPending: true };
      await patchRecord('estimates', estimate.id, buildStatusPatch(estimate));
      return estimate;
    },

    /** Queues the upload of the PDF of an estimate that was just sent or signed. Resolves the estimate with its `pdfPath`. */
    async archivePdf(saved) {
      const estimate = await attachPdf(saved);
      await uploadPdf(estimate);
      return estimate;
    },
  };
}
