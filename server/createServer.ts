import multipart from '@fastify/multipart';
import type { TypeBoxTypeProvider } from '@fastify/type-provider-typebox';
import fastify, { LogController, type FastifyServerOptions } from 'fastify';
import { HOUR_MS, SECOND_MS } from '../contracts/calendar';
import type { Dependencies } from './config/dependencies';
import { AppError } from './utils/errors';
import { DOCUMENT_ROUTES } from './features/documents/routes';
import { OFFICE_ROUTES } from './features/office/routes';
import { REGISTRY_ROUTES } from './features/registry/routes';
import { createSessionAuthenticator } from './features/registry/sessions/service';
import { REWARD_ROUTES } from './features/rewards/routes';
import { createIngestKeyLoader } from './features/telemetry/ingestion/keys/repository';
import { TELEMETRY_ROUTES } from './features/telemetry/routes';
import { registerAccessControl } from './http/access';
import type { Api } from './http/api';
import { registerBrowserApp } from './http/browserApp';
import { registerChangeHandling } from './http/changes';
import { sendError } from './http/errorHandler';
import { registerLoadShedding } from './http/loadShedding';
import { registerObservability } from './http/observability';
import { registerOpenApi } from './http/openApi';
import { registerTransportSecurity } from './http/transportSecurity';
import { compileValidator, registerJsonParser } from './http/validation';

const FEATURE_ROUTES = [
  ...REGISTRY_ROUTES,
  ...TELEMETRY_ROUTES,
  ...REWARD_ROUTES,
  ...DOCUMENT_ROUTES,
  ...OFFICE_ROUTES,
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
  registerAccessControl(api, {
    loadSession: createSessionAuthenticator(dependencies),
    loadIngestKey: createIngestKeyLoader(database),
    metricsToken: config.metricsToken,
  });
  registerChangeHandling(api, dependencies);
  await api.register(multipart);
  await registerOpenApi(api);
  registerObservability(api, database);
  for (const registerRoutes of FEATURE_ROUTES) registerRoutes(api, dependencies);
  if (config.appDirectory)
    await registerBrowserApp(api, config.appDirectory, config.fleet.mapTileUrl);
  return api;
}
