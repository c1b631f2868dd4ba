import { NAMEPLATE_FIELDS } from '@sightglass/domain/records/equipment';
import { photoType } from '@sightglass/domain/records/photos';
import { idSchema } from '@sightglass/domain/schemas';
import { z } from 'zod';
import { requireRecord } from '../records/recordWrites.js';

const PARTIAL_VALUE_PATTERN = /[?…\uFFFD]|\.{3}|illegible|unreadable/i;

// What models write in place of null.
const PLACEHOLDER_PATTERN =
  /^(?:[^\p{L}\d]*|n\/?a|none|null|unknown|unclear|unspecified|not .*)\.?$/iu;

const LABEL_PATTERN =
  /^(?:(?:model|serial|type)(?: (?:no\b\.?|number)[ :#]*| ?[:#] ?)|[MS]\/N[ :#]+)/i;

/** Returns the printed value in a model's output, or an empty string unless all of it was read. */
function cleanValue(output) {
  const value = (output ?? '').replace(/\s+/g, ' ').replace(LABEL_PATTERN, '');
  return PARTIAL_VALUE_PATTERN.test(value) || PLACEHOLDER_PATTERN.test(value)
    ? ''
    : value;
}

export default async function registerNameplateRoutes(
  app,
  { aiProvider, photos, repositories: { records } },
) {
  app.post(
    '/ai/nameplate',
    {
      config: { usesAi: true },
      schema: {
        summary:
          'Read the nameplate in an uploaded photo; a field that cannot be read is empty',
        body: z.object({ photoId: idSchema }),
      },
    },
    async ({ user, body }) => {
      const photo = await requireRecord(
        records.forOwner(user.id),
        photoType,
        body.photoId,
      );
      const image = await photos.loadModelImage(user, photo.id);
      const output = await aiProvider.readNameplate({ image });
      return Object.fromEntries(
        NAMEPLATE_FIELDS.map(field => [field, cleanValue(output[field])]),
      );
    },
  );
}
