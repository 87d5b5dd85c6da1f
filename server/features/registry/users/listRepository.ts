import { sql, type RawBuilder } from 'kysely';
import Type from 'typebox';
import { DOCUMENT_TYPES, type OnboardingFilter } from '../../../../contracts/enums';
import { DEFAULT_PAGE_SIZE } from '../../../../contracts/limits';
import { Id, type Page } from '../../../../contracts/schemas/common';
import type { User, UserQuery } from '../../../../contracts/schemas/users';
import type { Executor } from '../../../database/database';
import { buildPage, CursorText, decodeCursor } from '../../../database/pagination';
import { buildSearchConditions, fetchSearchPage } from '../../../database/search';
import { selectUsers } from './repository';

const NameCursor = Type.Tuple([CursorText, Id]);
const TimeCursor = Type.Tuple([Type.String({ format: 'date-time', pattern: '^2.*Z$' }), Id]);

const ONBOARDING_CONDITIONS: Record<OnboardingFilter, RawBuilder<boolean>> = {
  kyc_incomplete: sql`users.approved_type_count < ${DOCUMENT_TYPES.length}`,
  agreement_unsigned: sql`not users.has_signed_agreements`,
  no_vehicle: sql`users.vehicle_id is null`,
};

/** Lists users by name, or the deletion queue by due date. */
export async function listUsers(executor: Executor, filter: UserQuery): Promise<Page<User>> {
  const { role, onboarding, deletionRequested, limit = DEFAULT_PAGE_SIZE } = filter;
  let query = selectUsers(executor);
  if (role) query = query.where('users.role', '=', role);
  if (onboarding) query = query.where(ONBOARDING_CONDITIONS[onboarding]);
  if (deletionRequested !== undefined)
    query = query.where('deletionRequestedAt', deletionRequested ? 'is not' : 'is', null);

  const conditions = buildSearchConditions(filter.query);
  if (conditions.length > 0)
    return fetchSearchPage(executor, query, {
      ...filter,
      table: 'users',
      conditions,
      getSortText: (user) => user.name,
    });

  const sortColumn = deletionRequested ? 'deletionRequestedAt' : 'sortName';
  const boundary = decodeCursor(deletionRequested ? TimeCursor : NameCursor, filter.cursor);
  if (boundary)
    query = query.where(sql<boolean>`(${sql.ref(sortColumn)}, users.id) > (${sql.join(boundary)})`);
  const rows = await query
    .orderBy(sortColumn)
    .orderBy('users.id')
    .limit(limit + 1)
    .execute();
  return buildPage(rows, limit, (row) => [row[sortColumn], row.id]);
}
