import { useEffect, useState } from 'react';
import { fetchPlans } from '../store/thunks/purchases';
import type { Plan } from '../types/billing';
import { useAppDispatch } from './useAppStore';

interface PlansState {
  /** Null while the plans load, and empty when the request failed. */
  plans: Plan[] | null;
  reloadPlans: () => void;
}

export function usePlans(): PlansState {
  const dispatch = useAppDispatch();
  const [plans, setPlans] = useState<Plan[] | null>(null);

  useEffect(() => {
    if (plans === null) {
      void dispatch(fetchPlans()).then(setPlans);
    }
  }, [dispatch, plans]);

  return { plans, reloadPlans: () => setPlans(null) };
}
