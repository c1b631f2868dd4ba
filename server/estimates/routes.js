import { RESERVED_NUMBER_COUNT } from '@sightglass/domain/estimates/numbers';
import { z } from 'zod';
import { registerChildRoutes } from '../records/recordRoutes.js';
import { createEstimateService } from './estimateService.js';
import { createNumberService } from './numberService.js';
import { registerPdfRoute } from './pdfRoute.js';

const reservationSchema = z.object({
  year: z.int().min(1900).max(2999),
  count: z.int().min(1).max(RESERVED_NUMBER_COUNT),
  afterSequence: z.int().min(0).max(99_000_000).default(0),
});

export default async function registerEstimateRoutes(app, services) {
  const { records, estimateNumbers } = services.repositories;
  const numbers = createNumberService(estimateNumbers);
  registerChildRoutes(app, records, createEstimateService(services, numbers));
  registerPdfRoute(app, services);

  app.post(
    '/estimates/numbers',
    {
      schema: {
        summary: 'Estimate: reserve numbers for use offline',
        body: reservationSchema,
      },
    },
    async request => ({
      items: await numbers.reserveNumbers(request.user.id, request.body),
    }),
  );
}
