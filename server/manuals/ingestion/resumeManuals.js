import { enqueueIndexCompletion, enqueueIngestion } from '../manualTasks.js';
import { isIndexCurrent } from './completeManualIndex.js';
import { needsIngestion } from './ingestManual.js';

/** Enqueues the work that any manual still needs: after a crash, an outage, an upgrade or a change of embedding model. */
export async function resumeManuals({ repositories, taskQueue, aiProvider }) {
  for (const manual of await repositories.manuals.listManuals()) {
    if (needsIngestion(manual)) {
      await enqueueIngestion(taskQueue, manual.id);
    } else if (
      manual.status === 'ready' &&
      !isIndexCurrent(manual, aiProvider)
    ) {
      await enqueueIndexCompletion(taskQueue, manual.id);
    }
  }
}
