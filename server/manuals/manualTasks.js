const createEnqueueFunction = taskName => (taskQueue, manualId) =>
  taskQueue.enqueue(
    taskName,
    { manualId },
    { jobKey: `${taskName}:${manualId}` },
  );

export const enqueueIngestion = createEnqueueFunction('ingestManual');

export const enqueueIndexCompletion = createEnqueueFunction(
  'completeManualIndex',
);

// Without a job key, since a running task may have read the manual before its latest change.
export const enqueueRematching = (taskQueue, manualId) =>
  taskQueue.enqueue('rematchEquipment', { manualId });
