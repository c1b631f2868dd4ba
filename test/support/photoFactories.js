import { nanoid } from 'nanoid';
import sharp from 'sharp';
import { buildUploadForm } from '../../dev/apiClient.js';

/** Returns a sharp pipeline of a plain image. */
export const createImage = (
  width = 640,
  height = 480,
  background = '#64748B',
) => sharp({ create: { width, height, channels: 3, background } });

export const buildPhotoForm = async (job, fields, content) =>
  buildUploadForm(
    { id: nanoid(), jobId: job.id, kind: 'component', ...fields },
    content ?? (await createImage().jpeg().toBuffer()),
    'photo.jpg',
  );

export const createPhoto = async (client, job, fields, content) =>
  client.post('/photos', await buildPhotoForm(job, fields, content));
