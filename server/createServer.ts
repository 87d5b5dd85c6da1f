import multipart from '@fastify/multipart';
import type { TypeBoxTypeProvider } from '@fastify/type-provider-typebox';
import fastify, { LogController, type FastifyServerOptions } from 'fastify';
import { HOUR_MS, SECOND_MS } from '../contracts/calendar';
import type { Dependencies } from './dependencies';
import { AppError } from './errors';
import { registerAgreementRoutes } from './features/agreements/routes';
import { registerAuditRoutes } from './features/audit/routes';
import { registerAuthRoutes } from './features/auth/routes';
import { registerCoinRoutes } from './features/coins/routes';
import { registerDeletionRoutes } from './features/deletion/routes';
import { registerDiagnosticRoutes } from './features/diagnostics/routes';
import { registerDocumentRoutes } from './features/documents/routes';
import { registerHeatAlertRoutes } from './features/heatAlerts/routes';
import { registerImportRoutes } from './features/imports/routes';
import { registerIngestionRoutes } from './features/ingestion/routes';
import { registerIngestKeyRoutes } from './features/ingestKeys/routes';
import { registerMonthEndRoutes } from './features/monthEnd/routes';
import { registerQueueRoutes } from './features/queues/routes';
import { registerReferralRoutes } from './features/referrals/routes';
import { registerSystemRoutes } from './features/system/routes';
import { registerTelemetryRoutes } from './features/telemetry/routes';
import { registerUserRoutes } from './features/users/routes';
import { registerVehicleRoutes } from './features/vehicles/routes';
import { registerAccessControl } from './http/access';
import type { Api } from './http/api';
import { registerBrowserApp } from './http/browserApp';
import { sendError } from './http/errorHandler';
import { registerLoadShedding } from './http/loadShedding';
import { registerObservability } from './http/observability';
import { registerOpenApi } from './http/openApi';
import { registerTransportSecurity } from './http/transportSecurity';
import { compileValidator, registerJsonParser } from './http/validation';

const FEATURES = [
  registerSystemRoutes,
  registerAuthRoutes,
  registerUserRoutes,
  registerDeletionRoutes,
  registerVehicleRoutes,
  registerTelemetryRoutes,
  registerIngestionRoutes,
  registerIngestKeyRoutes,
  registerDiagnosticRoutes,
  registerHeatAlertRoutes,
  registerReferralRoutes,
  registerCoinRoutes,
  registerMonthEndRoutes,
  registerDocumentRoutes,
  registerAgreementRoutes,
  registerImportRoutes,
  registerQueueRoutes,
  registerAuditRoutes,
];

/** A socket without traffic for this long is closed, which ends a stalled upload. */
const SOCKET_IDLE_TIMEOUT_MS = 75 * SECOND_MS;

/** Assembles the HTTP server from `dependencies`. It does not listen. */
export async function createServer(dependencies: Dependencies): Promise<Api> {
  const { config, database, logger } = dependencies;
  const options: FastifyServerOptions & { https?: object } = {
    https: config.tls,
    trustProxy: config.trustedProxies ?? false,
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    // Each log line names its route, so requests need no logger of their own.
    childLoggerFactory: () => logger,
    exposeHeadRoutes: false,
    return503OnClosing: false,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    requestTimeout: 2 * HOUR_MS,
    frameworkErrors: sendError,
  };
  const api = fastify(options).withTypeProvider<TypeBoxTypeProvider>();
  api.setValidatorCompiler(compileValidator);
  api.setErrorHandler(sendError);
  api.setNotFoundHandler((request, reply) => sendError(new AppError('NOT_FOUND'), request, reply));

  registerJsonParser(api);
  registerTransportSecurity(api, config);
  registerLoadShedding(api, database);
  registerAccessControl(api, dependencies);
  await api.register(multipart);
  await registerOpenApi(api);
  registerObservability(api, database);
  for (const registerRoutes of FEATURES) registerRoutes(api, dependencies);
  if (config.appDirectory)
    await registerBrowserApp(api, config.appDirectory, config.fleet.mapTileUrl);
  return api;
}
