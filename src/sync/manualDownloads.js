import pLimit from 'p-limit';
import {
  listCitedPages,
  listOpenJobManualIds,
} from '../database/manualQueries.js';
import {
  readStoredValue,
  updateStoredValue,
} from '../database/storedValues.js';
import { ALL_RECORDS_TOPIC, getValueTopic } from '../database/topics.js';
import {
  DOWNLOAD_STATES_KEY,
  downloadIndex,
  downloadPdf,
  ensureCitedPage,
  ensureManualDetails,
  getManualDirectory,
  MANUALS_DIRECTORY,
  readDownloadStates,
  updateDownloadState,
} from '../services/manuals/manualFiles.js';
import {
  MANUAL_LIBRARY_KEY,
  refreshManualLibrary,
} from '../services/manuals/manualLibrary.js';
import { sendManualRequests } from '../services/manuals/manualRequests.js';
import { coalesceCalls } from '../utils/coalesceCalls.js';
import { planManualDownloads } from './manualDownloadPlan.js';

const LIBRARY_REFRESH_INTERVAL_MS = 10 * 60_000;
const RETRY_DELAY_STEP_MS = 20_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;
// The citations of an older job are downloaded when its chips are shown.
const CITATION_JOB_COUNT = 50;
const PLAN_TOPICS = new Set([
  'jobs',
  'equipment',
  'messages',
  'findings',
  'plans',
  ALL_RECORDS_TOPIC,
  getValueTopic(MANUAL_LIBRARY_KEY),
]);
const REMOVED_STATE = { isRemoved: true };

function createManualDownloader(workspace) {
  const { database, files } = workspace;
  const runExclusively = pLimit(1);
  const downloadedPageKeys = new Set();
  let controller = new AbortController();
  let isPlanStale = true;
  let failureCount = 0;
  let retryTime = 0;
  let libraryRefreshTime = 0;

  database.subscribe(topics => {
    isPlanStale ||= topics.some(topic => PLAN_TOPICS.has(topic));
  });

  /** Downloads small files first. A file that the server refuses blocks no other. Resolves whether all succeeded. */
  async function downloadMissingFiles(signal) {
    let isComplete = true;
    async function downloadEach(items, downloadItem) {
      for (const item of items) {
        if (signal.aborted) {
          return;
        }
        await downloadItem(item).catch(error => {
          isComplete = false;
          if (error.isOffline || error.status === 401) {
            throw error;
          }
        });
      }
    }

    const states = await readDownloadStates(database);
    await downloadEach(
      await listCitedPages(database, CITATION_JOB_COUNT),
      async citedPage => {
        const key = `${citedPage.manualId}/${citedPage.page}`;
        if (
          !downloadedPageKeys.has(key) &&
          !states[citedPage.manualId]?.isRemoved
        ) {
          await ensureCitedPage(workspace, citedPage);
          downloadedPageKeys.add(key);
        }
      },
    );

    const library = await readStoredValue(database, MANUAL_LIBRARY_KEY);
    const manualById = new Map(library?.map(manual => [manual.id, manual]));
    const manualIds = new Set([
      ...(await listOpenJobManualIds(database)),
      ...Object.keys(states).filter(id => states[id].isKept),
    ]);
    const manuals = [];
    await downloadEach(manualIds, async id => {
      manuals.push(
        manualById.get(id) ?? (await ensureManualDetails(workspace, id)),
      );
    });
    const { indexes, pdfs } = planManualDownloads(manuals, states);
    await downloadEach(indexes, manual =>
      downloadIndex(workspace, manual, signal),
    );
    // After a change, the remaining PDFs wait for the next plan, in which a new job's manual precedes them.
    await downloadEach(pdfs, async manual => {
      if (manual === pdfs[0] || !isPlanStale) {
        await downloadPdf(workspace, manual, signal);
      }
    });
    return isComplete;
  }

  const runDownloads = coalesceCalls(() =>
    runExclusively(async () => {
      while (isPlanStale && Date.now() >= retryTime) {
        isPlanStale = false;
        const { signal } = controller;
        const isComplete = await downloadMissingFiles(signal).catch(
          () => false,
        );
        if (signal.aborted) {
          return;
        }
        if (!isComplete) {
          isPlanStale = true;
          retryTime =
            Date.now() +
            Math.min(MAX_RETRY_DELAY_MS, failureCount * RETRY_DELAY_STEP_MS);
          failureCount += 1;
          return;
        }
        failureCount = 0;
      }
    }),
  );

  function restartDownloads() {
    isPlanStale = true;
    retryTime = 0;
    failureCount = 0;
    runDownloads();
  }

  /** Cancels the running download, so that no file or state of it appears after the removal. */
  async function removeFiles(directory, getNextStates) {
    controller.abort();
    await runExclusively(async () => {
      controller = new AbortController();
      downloadedPageKeys.clear();
      await updateStoredValue(database, DOWNLOAD_STATES_KEY, getNextStates);
      await files.remove(directory);
    }).finally(restartDownloads);
  }

  async function changeDownloadState(manualId, changes) {
    await updateDownloadState(database, manualId, changes);
    restartDownloads();
  }

  return {
    runDownloads,

    async refreshLibraryIfDue() {
      if (Date.now() - libraryRefreshTime > LIBRARY_REFRESH_INTERVAL_MS) {
        await refreshManualLibrary(workspace);
        libraryRefreshTime = Date.now();
      }
    },

    keepManual: manualId =>
      changeDownloadState(manualId, { isKept: true, isRemoved: false }),

    /** Allows the automatic download of a manual that the user removed. */
    resumeManual: manualId =>
      changeDownloadState(manualId, { isRemoved: false }),

    removeManual: manualId =>
      removeFiles(getManualDirectory(manualId), states => ({
        ...states,
        [manualId]: REMOVED_STATE,
      })),

    removeAllManuals: () =>
      removeFiles(MANUALS_DIRECTORY, states =>
        Object.fromEntries(
          Object.keys(states ?? {}).map(id => [id, REMOVED_STATE]),
        ),
      ),
  };
}

const downloaderByWorkspace = new WeakMap();

export function getManualDownloader(workspace) {
  if (!downloaderByWorkspace.has(workspace)) {
    downloaderByWorkspace.set(workspace, createManualDownloader(workspace));
  }
  return downloaderByWorkspace.get(workspace);
}

/** The background task. It reads no record unless one has changed, and does not wait for the downloads that it starts. */
export async function downloadManuals(workspace) {
  const downloader = getManualDownloader(workspace);
  await downloader.refreshLibraryIfDue();
  downloader.runDownloads();
  await sendManualRequests(workspace);
}
