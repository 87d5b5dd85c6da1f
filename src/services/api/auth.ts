import type {
  CodeReceipt,
  CodeRequest,
  CodeVerification,
  Session,
} from '../../../contracts/schemas/users';
import type { HttpClient } from './httpClient';

export function requestCode(http: HttpClient, request: CodeRequest): Promise<CodeReceipt> {
  return http.post('/auth/code', request);
}

export function verifyCode(
  http: HttpClient,
  verification: CodeVerification,
  idempotencyKey: string,
): Promise<Session> {
  return http.post('/auth/verify', verification, { idempotencyKey });
}

export function revokeSession(http: HttpClient): Promise<void> {
  return http.post('/auth/sign-out');
}
