import {
  briefMoney,
  CURRENCY_SYMBOLS,
  formatMoney,
} from '@footround/domain/money';
import { useMemo } from 'react';
import { usePractice } from './useSession.js';

/** The practice's money: `format(3800)` is "£38.00", and `brief(3800)` "£38". */
export function useMoney() {
  const { currency } = usePractice();
  return useMemo(
    () => ({
      currency,
      symbol: CURRENCY_SYMBOLS[currency],
      format: minor => formatMoney(minor, currency),
      brief: minor => briefMoney(minor, currency),
    }),
    [currency],
  );
}
