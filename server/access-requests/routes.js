import { accessRequestSchema } from '@sightglass/domain/access';
import {
  createConflictError,
  createNotFoundError,
} from '@sightglass/domain/errors';
import { nanoid } from 'nanoid';
import { isExpired } from '../auth/expiry.js';
import { inviteUser } from '../auth/invitations.js';
import { idParamsSchema } from '../records/recordRoutes.js';
import { createAdminRouter } from '../users/adminRouter.js';
import { recordAuditEvent } from '../users/auditEvents.js';

async function hasAccountOrValidCode({ users, invitations }, email) {
  const user = await users.find({ email });
  return user?.status === 'invited'
    ? !isExpired(await invitations.find({ userId: user.id, acceptedAt: null }))
    : Boolean(user);
}

/** Keeps one row per address. A pending request is not changed, because anyone can submit any address. */
async function submitAccessRequest(tables, { email, note = null, ...fields }) {
  const previousRequest = await tables.accessRequests.find({ email });
  if (
    previousRequest?.status === 'pending' ||
    (await hasAccountOrValidCode(tables, email))
  ) {
    return;
  }
  await tables.accessRequests.delete({ email });
  await tables.accessRequests.insert({
    ...fields,
    id: nanoid(),
    email,
    note,
    status: 'pending',
    createdAt: new Date().toISOString(),
    decidedBy: null,
  });
}

const DECISIONS = {
  approve: {
    summary: 'Access request: approve, and return the invitation with its code',
    applyDecision: (tables, admin, { email }) =>
      inviteUser(tables, admin, { email, role: 'technician' }),
  },
  decline: {
    summary: 'Access request: decline',
    async applyDecision(tables, admin, accessRequest) {
      await recordAuditEvent(tables, admin, 'declined', accessRequest);
      return tables.accessRequests.update(
        { id: accessRequest.id },
        { status: 'declined', decidedBy: admin.id },
      );
    },
  },
};

async function requirePendingRequest({ accessRequests }, id) {
  const accessRequest = await accessRequests.find({ id });
  if (!accessRequest) {
    throw createNotFoundError('Access request');
  }
  if (accessRequest.status !== 'pending') {
    throw createConflictError(
      'already_decided',
      `This request was already ${accessRequest.status}.`,
    );
  }
  return accessRequest;
}

export default async function registerAccessRequestRoutes(
  app,
  { repositories: { accounts } },
) {
  app.post(
    '/access-requests',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Access request: submit; every address gets the same reply',
        body: accessRequestSchema,
      },
    },
    async (request, reply) => {
      await accounts.runExclusively(tables =>
        submitAccessRequest(tables, request.body),
      );
      return reply.code(201).send({ status: 'pending' });
    },
  );

  const router = createAdminRouter(app, accounts);
  router.registerList({
    url: '/access-requests',
    summary: 'Access request: list the pending ones',
    table: 'accessRequests',
    filter: { status: 'pending' },
  });
  for (const [name, { summary, applyDecision }] of Object.entries(DECISIONS)) {
    router.registerChange(
      {
        method: 'POST',
        url: `/access-requests/:id/${name}`,
        schema: { summary, params: idParamsSchema },
      },
      async (tables, { user, params }) =>
        applyDecision(
          tables,
          user,
          await requirePendingRequest(tables, params.id),
        ),
    );
  }
}
