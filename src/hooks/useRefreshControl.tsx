import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { selectVisibleLocation } from '../store/selectors/selection';
import { refreshForecast, refreshForecasts } from '../store/thunks/forecasts';
import { colors } from '../theme/colors';
import { useAppDispatch, useAppSelector } from './useAppStore';

/** Returns a pull-to-refresh control whose spinner waits for the visible location only. */
export function useRefreshControl(
  progressViewOffset = 0,
): ReactElement<RefreshControlProps> {
  const dispatch = useAppDispatch();
  const location = useAppSelector(selectVisibleLocation);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    void dispatch(refreshForecasts());
    await dispatch(refreshForecast(location.id));
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void handleRefresh()}
      progressViewOffset={progressViewOffset}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
