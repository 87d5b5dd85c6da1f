import { IdempotencyHeaders, NoContent } from '../../../../contracts/schemas/common';
import {
  CodeReceipt,
  CodeRequest,
  CodeVerification,
  Session,
} from '../../../../contracts/schemas/users';
import type { Dependencies } from '../../../config/dependencies';
import { getBearerToken, requireTokenHash } from '../../../http/access';
import type { Api } from '../../../http/api';
import { sendSignInCode, verifySignInCode } from './service';
import { deleteSession } from '../sessions/repository';

export function registerAuthRoutes(api: Api, dependencies: Dependencies): void {
  api.post(
    '/auth/code',
    {
      config: { access: 'public', maxConcurrency: 200 },
      schema: {
        summary: 'Send a sign-in code by SMS',
        body: CodeRequest,
        response: { 200: CodeReceipt },
      },
    },
    (request) => sendSignInCode(dependencies, request.body, request.ip),
  );

  api.post(
    '/auth/verify',
    {
      config: { access: 'public', maxConcurrency: 200 },
      schema: {
        summary: 'Exchange a code for a session',
        headers: IdempotencyHeaders,
        body: CodeVerification,
        response: { 200: Session },
      },
    },
    (request) => verifySignInCode(dependencies, request.body, request.headers['idempotency-key']),
  );

  api.post(
    '/auth/sign-out',
    {
      config: { access: 'user' },
      schema: { summary: 'End this session', response: { 204: NoContent } },
    },
    async (request, reply) => {
      await deleteSession(dependencies.database, requireTokenHash(getBearerToken(request)));
      return reply.code(204).send(null);
    },
  );
}
