import { useToday } from '../../../hooks/useNow.js';
import { useQuery } from '../../../hooks/useQuery.js';
import { invoiceSummary } from '../../../store/invoices/balances.js';

export const useOverdueCount = () =>
  useQuery(invoiceSummary, useToday()).data?.counts.overdue ?? 0;
