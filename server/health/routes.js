import { CodedError } from '@sightglass/domain/errors';

export default async function registerHealthRoutes(app, { repositories }) {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      logLevel: 'warn',
      schema: { summary: 'Check that the database answers' },
    },
    async () => {
      try {
        await repositories.checkConnection();
      } catch (cause) {
        throw new CodedError(
          503,
          'database_unavailable',
          'The database does not answer.',
          { cause },
        );
      }
      return { status: 'ok' };
    },
  );
}
