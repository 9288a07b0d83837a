import { useRef, useState } from 'react';
import type { BillingFailure } from '../domain/billing/billingFailure';
import {
  purchasePlan,
  restorePurchases,
  type BillingThunk,
} from '../store/thunks/purchases';
import type { Plan } from '../types/billing';
import { useAppDispatch } from './useAppStore';

type RequestKind = 'purchase' | 'restore';

interface BillingRequest {
  activeRequest: RequestKind | null;
  /** The failure of the last request, until the next one starts. */
  failure: BillingFailure | null;
  clearFailure: () => void;
  startPurchase: (plan: Plan) => void;
  startRestore: () => void;
}

/** Runs one purchase or restore at a time. */
export function useBillingRequest(): BillingRequest {
  const dispatch = useAppDispatch();
  const [activeRequest, setActiveRequest] = useState<RequestKind | null>(null);
  const [failure, setFailure] = useState<BillingFailure | null>(null);
  // The second press of a double tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function runRequest(
    kind: RequestKind,
    thunk: BillingThunk,
  ): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setActiveRequest(kind);
    setFailure(null);
    setFailure(await dispatch(thunk));
    setActiveRequest(null);
    isRunningRef.current = false;
  }

  return {
    activeRequest,
    failure,
    clearFailure: () => setFailure(null),
    startPurchase: plan => void runRequest('purchase', purchasePlan(plan)),
    startRestore: () => void runRequest('restore', restorePurchases()),
  };
}
