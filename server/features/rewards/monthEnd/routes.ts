import Type from 'typebox';
import { IdParams, PageOf } from '../../../../contracts/schemas/common';
import {
  BulkConversionResult,
  RedemptionExport,
  RedemptionFilter,
  RedemptionQuery,
} from '../../../../contracts/schemas/rewards';
import type { Dependencies } from '../../../config/dependencies';
import type { Api } from '../../../http/api';
import { normaliseFilter } from '../coins/service';
import { listOpenExports } from './repository';
import { convertExport, exportRedemptions } from './service';

const ExportQuery = Type.Omit(RedemptionQuery, ['userId', 'status']);

export function registerMonthEndRoutes(api: Api, dependencies: Dependencies): void {
  api.get(
    '/exports/redemptions',
    {
      config: { access: 'staff', maxConcurrency: 4 },
      schema: { summary: 'Export redemptions as CSV', querystring: RedemptionFilter },
    },
    async ({ actor, query }, reply) => {
      const filter = normaliseFilter(query);
      const csv = await exportRedemptions(dependencies, actor, filter);
      return reply
        .type('text/csv; charset=utf-8')
        .header(
          'content-disposition',
          `attachment; filename="redemptions-${filter.emiMonth ?? 'all'}.csv"`,
        )
        .header('x-content-type-options', 'nosniff')
        .send(csv);
    },
  );

  api.get(
    '/redemption-exports',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'List the exports that hold pending entries',
        querystring: ExportQuery,
        response: { 200: PageOf(RedemptionExport) },
      },
    },
    ({ query }) => listOpenExports(dependencies.database, normaliseFilter(query)),
  );

  api.post(
    '/redemption-exports/:id/convert',
    {
      config: { access: 'staff' },
      schema: {
        summary: "Mark an export's entries converted",
        params: IdParams,
        response: { 200: BulkConversionResult },
      },
    },
    ({ actor, params }) => convertExport(dependencies, actor, params.id),
  );
}
