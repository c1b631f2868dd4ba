export const enqueueIngestion = (taskQueue, manualId) =>
  taskQueue.enqueue(
    'ingestManual',
    { manualId },
    { jobKey: `ingestManual:${manualId}` },
  );

export const enqueueRematching = taskQueue =>
  taskQueue.enqueue('rematchEquipment', {});
