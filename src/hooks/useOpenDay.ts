import {
  navigateToToday,
  useAppNavigation,
} from '../navigation/useAppNavigation';
import { updateSelection } from '../store/slices/selection';
import { useAppDispatch } from './useAppStore';

/** Without `locationId`, the visible location stays selected. */
type OpenDay = (selection: { date: string; locationId?: string }) => void;

/** Returns a function that shows Today for a date. */
export function useOpenDay(): OpenDay {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return selection => {
    dispatch(updateSelection(selection));
    navigateToToday(navigation);
  };
}
