import { registerAgreementRoutes } from './agreements/routes';
import { registerDocumentRoutes } from './kyc/routes';

export const DOCUMENT_ROUTES = [registerAgreementRoutes, registerDocumentRoutes];
