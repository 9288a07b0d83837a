import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { PaywallIntent } from '../navigation/routes';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { selectAccess } from '../store/selectors/access';
import { setDefaultLocation } from '../store/slices/locations';
import { updateSelection } from '../store/slices/selection';
import { updateSettings } from '../store/slices/settings';
import { useAppDispatch, useAppSelector } from './useAppStore';

/**
 * Closes Paywall and completes `intent` once premium is granted, whether by a purchase, a restore
 * or a later approval. While another screen covers Paywall, it waits for the user to return.
 */
export function usePaywallCompletion(intent: PaywallIntent | undefined): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { isPremium } = useAppSelector(selectAccess);

  const completeIntent = useEffectEvent(() => {
    switch (intent?.type) {
      case 'addLocation':
        navigation.popTo('Locations', { isAdding: true });
        return;
      case 'setDefaultLocation':
        dispatch(setDefaultLocation(intent.locationId));
        break;
      case 'openDate':
        dispatch(updateSelection({ date: intent.date }));
        break;
      case 'setLeadDays':
        dispatch(updateSettings({ leadDays: intent.leadDays }));
        break;
    }
    navigation.goBack();
  });

  useEffect(() => {
    if (isPremium && isFocused) {
      completeIntent();
    }
  }, [isFocused, isPremium]);
}
