import { invitationSchema } from '@sightglass/domain/access';
import { CodedError } from '@sightglass/domain/errors';
import { formatInvitation, inviteUser } from '../auth/invitations.js';
import { idParamsSchema } from '../records/recordRoutes.js';
import { recordAuditEvent } from './auditEvents.js';

// Recovery and device codes open existing accounts, so no admin route reaches them.
const OPEN_INVITATIONS = { kind: 'initial', acceptedAt: null };

async function requireOpenInvitation({ invitations }, id) {
  const invitation = await invitations.find({ id, ...OPEN_INVITATIONS });
  if (!invitation) {
    throw new CodedError(
      404,
      'not_found',
      'This invitation was already accepted, reissued or revoked.',
    );
  }
  return invitation;
}

export function registerInvitationRoutes(router) {
  router.registerList({
    url: '/invitations',
    summary: 'Invitation: list those not yet accepted',
    table: 'invitations',
    filter: OPEN_INVITATIONS,
    formatRow: formatInvitation,
  });

  router.registerChange(
    {
      method: 'POST',
      url: '/invitations',
      statusCode: 201,
      schema: {
        summary: 'Invitation: create, and return its code once',
        body: invitationSchema,
      },
    },
    (tables, { user, body }) => inviteUser(tables, user, body),
  );

  router.registerChange(
    {
      method: 'POST',
      url: '/invitations/:id/reissue',
      schema: {
        summary: 'Invitation: replace, and return the new code once',
        params: idParamsSchema,
      },
    },
    async (tables, { user, params }) => {
      const { email } = await requireOpenInvitation(tables, params.id);
      return inviteUser(tables, user, { email });
    },
  );

  router.registerChange(
    {
      method: 'DELETE',
      url: '/invitations/:id',
      schema: { summary: 'Invitation: revoke', params: idParamsSchema },
    },
    async (tables, { user, params }) => {
      const invitation = await requireOpenInvitation(tables, params.id);
      await tables.invitations.delete({ id: invitation.id });
      await tables.users.delete({ id: invitation.userId });
      await recordAuditEvent(tables, user, 'revoked', invitation);
      return formatInvitation(invitation);
    },
  );
}
