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

export const enqueueRematching = taskQueue =>
  taskQueue.enqueue('rematchEquipment', {});
