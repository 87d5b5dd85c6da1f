import { DAY_MS } from '../../../../contracts/calendar';
import type { Dependencies } from '../../../config/dependencies';
import type { Executor } from '../../../database/database';
import { countNewNumberCodes } from './codeRepository';

export interface NewNumberQuota {
  usedCount: number;
  limit: number;
}

/** Returns how many codes went to numbers without an account in the 24 hours before `nowMs`. */
export async function getNewNumberQuota(
  executor: Executor,
  { smsLimits }: Pick<Dependencies['config'], 'smsLimits'>,
  nowMs: number,
): Promise<NewNumberQuota> {
  return {
    usedCount: await countNewNumberCodes(executor, nowMs - DAY_MS),
    limit: smsLimits.newNumbersPerDay,
  };
}
