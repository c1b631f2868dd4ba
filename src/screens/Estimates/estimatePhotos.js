import { buildEditPatch } from '@sightglass/domain/estimates/patches';
import { findRow } from '../../database/recordRows.js';
import { ensurePhotoFile, restorePhoto } from '../../sync/photoFiles.js';

async function listPhotos({ reader }, { photoIds }) {
  const photos = await Promise.all(
    photoIds.map(id => reader.find('photos', id)),
  );
  return photos.filter(Boolean);
}

/** Splits the `photoIds` of `estimate` by whether this tablet has the photo's record. */
export async function partitionPhotoIds(workspace, estimate) {
  const photoIds = (await listPhotos(workspace, estimate)).map(({ id }) => id);
  return {
    photoIds,
    missingPhotoIds: estimate.photoIds.filter(id => !photoIds.includes(id)),
  };
}

/** Resolves `{photo, base64}` for each photo of `estimate` that is not missing. */
export async function loadThumbnails(workspace, estimate) {
  async function loadThumbnail(photo) {
    const path = await ensurePhotoFile(workspace, photo, 'thumbnail');
    return { photo, base64: await workspace.files.readBase64(path) };
  }
  return Promise.all(
    (await listPhotos(workspace, estimate)).map(loadThumbnail),
  );
}

/** Gives a prepared draft the photos that the customer has seen, so that a later PDF has neither more nor fewer. */
export async function reconcilePhotos(
  workspace,
  { id, missingPhotoIds, printedThumbnails = [] },
) {
  if (missingPhotoIds.length > 0) {
    await workspace.syncEngine.writes.patchRecord('estimates', id, draft =>
      buildEditPatch(draft, {
        photoIds: draft.photoIds.filter(
          photoId => !missingPhotoIds.includes(photoId),
        ),
      }),
    );
  }
  for (const thumbnail of printedThumbnails) {
    const row = await findRow(workspace.database, 'photos', thumbnail.photo.id);
    if (row?.isDeletedOnServer) {
      await restorePhoto(workspace, thumbnail);
    }
  }
}
