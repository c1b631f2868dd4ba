export default async function registerAuthRoutes(app, { sessions }) {
  app.get(
    '/me',
    { schema: { summary: 'Get the signed-in user' } },
    request => request.user,
  );

  app.post(
    '/auth/signout',
    { schema: { summary: 'Revoke the bearer token' } },
    async (request, reply) => {
      await sessions.revokeToken(request.token);
      return reply.code(204).send();
    },
  );
}
