import { CodedError } from '@sightglass/domain/errors';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { COSEALG, decodeClientDataJSON } from '@simplewebauthn/server/helpers';
import { z } from 'zod';
import { getExpiryTime, isExpired, MINUTE_MS } from './expiry.js';

const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;
const supportedAlgorithmIDs = [COSEALG.ES256, COSEALG.RS256];

const base64UrlIdSchema = z.base64url().min(1).max(1364);

/** A registration or authentication response. The WebAuthn library checks the remaining fields. */
export const credentialSchema = z.looseObject({
  id: base64UrlIdSchema,
  response: z.looseObject({ clientDataJSON: z.string() }),
});

const createInvalidPasskeyError = cause =>
  new CodedError(
    400,
    'invalid_passkey',
    'The passkey could not be verified. Try again.',
    { cause },
  );

function readChallenge(credential) {
  try {
    return base64UrlIdSchema.parse(
      decodeClientDataJSON(credential.response.clientDataJSON).challenge,
    );
  } catch (cause) {
    throw createInvalidPasskeyError(cause);
  }
}

/** The WebAuthn ceremonies. A challenge is bound to a `purpose` and a `subject`, expires, and is accepted once. */
export function createRelyingParty({ config, logger, repositories }) {
  const { challenges } = repositories.accounts;
  const { rpId, origins } = config.passkeys;

  async function storeChallenge(options, purpose, subject) {
    await challenges.deleteExpired();
    await challenges.insert({
      challenge: options.challenge,
      purpose,
      subject,
      expiresAt: getExpiryTime(CHALLENGE_LIFETIME_MS),
    });
    return options;
  }

  async function runVerification(verifyResponse, credential, options) {
    const result = await verifyResponse({
      response: credential,
      expectedOrigin: origins,
      expectedRPID: rpId,
      ...options,
    }).catch(error => {
      logger.warn({ err: error }, 'passkey verification failed');
    });
    if (!result?.verified) {
      throw createInvalidPasskeyError();
    }
    return result;
  }

  return {
    async createAuthenticationOptions({ purpose, subject = null, passkeys }) {
      const options = await generateAuthenticationOptions({
        rpID: rpId,
        timeout: CHALLENGE_LIFETIME_MS,
        userVerification: 'required',
        allowCredentials: passkeys?.map(({ id }) => ({ id })),
      });
      return storeChallenge(options, purpose, subject);
    },

    async createRegistrationOptions({ subject, user, excludedPasskeys }) {
      const options = await generateRegistrationOptions({
        rpID: rpId,
        rpName: 'Sightglass',
        userID: new TextEncoder().encode(user.authSubject),
        userName: user.email,
        userDisplayName: user.name,
        timeout: CHALLENGE_LIFETIME_MS,
        supportedAlgorithmIDs,
        excludeCredentials: excludedPasskeys.map(({ id }) => ({ id })),
        authenticatorSelection: {
          residentKey: 'required',
          userVerification: 'required',
        },
      });
      return storeChallenge(options, 'registration', subject);
    },

    /** Deletes and resolves the stored challenge that `credential` answers and that matches `filter`. */
    async consumeChallenge(credential, filter) {
      const storedChallenge = await challenges.delete({
        challenge: readChallenge(credential),
        ...filter,
      });
      if (!storedChallenge || isExpired(storedChallenge)) {
        throw new CodedError(
          400,
          'challenge_expired',
          'The passkey request has expired. Try again.',
        );
      }
      return storedChallenge;
    },

    /** Resolves the new passkey's `{id, publicKey, counter}`. */
    async verifyRegistration(credential, expectedChallenge) {
      const { registrationInfo } = await runVerification(
        verifyRegistrationResponse,
        credential,
        { expectedChallenge, supportedAlgorithmIDs },
      );
      const { id, publicKey, counter } = registrationInfo.credential;
      if (id !== credential.id) {
        throw createInvalidPasskeyError();
      }
      return { id, publicKey, counter };
    },

    /** Resolves the new signature counter of `passkey`. */
    async verifyAuthentication(credential, expectedChallenge, passkey) {
      const { authenticationInfo } = await runVerification(
        verifyAuthenticationResponse,
        credential,
        { expectedChallenge, credential: passkey },
      );
      return authenticationInfo.newCounter;
    },
  };
}
