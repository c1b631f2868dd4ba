import { coalesceCalls } from '../../src/utils/coalesceCalls.js';

test('calls made during a run share one following run, also after a failure', async () => {
  let rejectFirstRun;
  const operation = jest
    .fn()
    .mockReturnValueOnce(
      new Promise((resolve, reject) => (rejectFirstRun = reject)),
    )
    .mockResolvedValue('second run');
  const runOperation = coalesceCalls(operation);

  const firstCall = runOperation();
  await Promise.resolve();
  const laterCalls = [runOperation(), runOperation()];
  rejectFirstRun(new Error('first run failed'));

  await expect(firstCall).rejects.toThrow('first run failed');
  await expect(Promise.all(laterCalls)).resolves.toEqual([
    'second run',
    'second run',
  ]);
  expect(operation).toHaveBeenCalledTimes(2);
});
