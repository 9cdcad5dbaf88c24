import { useCallback } from 'react';
import type { Reader } from '../../../shared/database/database';
import { findLiveRecord } from '../../../shared/database/record.repository';
import { getOperatorName } from '../../../shared/format/phrases';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { useNow } from '../../../shared/hooks/useNow';
import { findOperatorDebt } from '../services/earnings.repository';

/** Returns an operator's name and what they owe now, which is null when they owe nothing. */
export function useOperatorDebt(operatorId: string) {
  const now = useNow();
  const query = useCallback(
    async (reader: Reader) => {
      const [operator, debt] = await Promise.all([
        findLiveRecord(reader, 'operators', operatorId),
        findOperatorDebt(reader, operatorId, now),
      ]);
      return { operatorName: getOperatorName(operator), debt };
    },
    [operatorId, now],
  );
  return useLiveQuery(['tours', 'operators'], query);
}
