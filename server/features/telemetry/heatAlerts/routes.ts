import { IdParams, NoContent, PageOf, PageQuery } from '../../../../contracts/schemas/common';
import { HeatAlert } from '../../../../contracts/schemas/telemetry';
import type { Dependencies } from '../../../config/dependencies';
import type { Api } from '../../../http/api';
import { listOpenAlerts } from './repository';
import { acknowledgeAlert } from './service';

export function registerHeatAlertRoutes(api: Api, dependencies: Dependencies): void {
  api.get(
    '/heat-alerts',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'List unacknowledged heat alerts',
        querystring: PageQuery,
        response: { 200: PageOf(HeatAlert) },
      },
    },
    ({ query }) => listOpenAlerts(dependencies.database, query),
  );

  api.post(
    '/heat-alerts/:id/acknowledge',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Acknowledge a heat alert',
        params: IdParams,
        response: { 204: NoContent },
      },
    },
    async ({ actor, params }, reply) => {
      await acknowledgeAlert(dependencies, actor.id, params.id);
      return reply.code(204).send(null);
    },
  );
}
