import { IdParams, NoContent, PageOf } from '../../../../contracts/schemas/common';
import { Alert, AlertQuery } from '../../../../contracts/schemas/alerts';
import type { Dependencies } from '../../../config/dependencies';
import type { Api } from '../../../http/api';
import { listAlerts } from './repository';
import { acknowledgeAlert } from './service';

export function registerAlertRoutes(api: Api, dependencies: Dependencies): void {
  api.get(
    '/alerts',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'List open alerts worst first, or acknowledged ones newest first',
        querystring: AlertQuery,
        response: { 200: PageOf(Alert) },
      },
    },
    ({ query }) => listAlerts(dependencies.database, query),
  );

  api.post(
    '/alerts/:id/acknowledge',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Acknowledge an alert',
        params: IdParams,
        response: { 204: NoContent },
      },
    },
    async ({ actor, params }, reply) => {
      await acknowledgeAlert(dependencies, actor, params.id);
      return reply.code(204).send(null);
    },
  );
}
