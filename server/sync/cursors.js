import { CodedError } from '@sightglass/domain/errors';
import { SYNC_CURSOR_HEADER } from '@sightglass/domain/protocol';

/** Locates `cursor` in the owner's change feed. `isReset` means that it predates a restored backup. */
export async function resolveCursor(records, ownerId, cursor) {
  const { epoch, version: latestVersion } =
    await records.getChangeState(ownerId);
  const [cursorEpoch, cursorVersion] = cursor?.split('.') ?? [epoch, 0];
  const isReset =
    cursorEpoch !== epoch || Number(cursorVersion) > latestVersion;
  const afterVersion = isReset ? 0 : Number(cursorVersion);
  return { epoch, latestVersion, afterVersion, isReset };
}

/** Returns a hook that refuses a tablet's write until that tablet has compared its records with a restored backup. */
export const createCursorGuard =
  records =>
  async ({ headers, user }) => {
    const cursor = user && headers[SYNC_CURSOR_HEADER];
    if (cursor && (await resolveCursor(records, user.id, cursor)).isReset) {
      throw new CodedError(
        412,
        'server_restored',
        'The server was restored from a backup. This change follows shortly.',
      );
    }
  };
