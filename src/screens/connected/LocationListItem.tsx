import { useDeferredValue, useMemo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import LocationRow, {
  type LocationRowProps,
} from '../../components/locations/LocationRow';
import { formatCoordinates } from '../../domain/locations/formatCoordinates';
import { formatPositionCaption } from '../../domain/map/formatPositionCaption';
import { useAppSelector } from '../../hooks/useAppStore';
import { useMapData } from '../../hooks/useMapData';
import { selectDayForecast } from '../../store/selectors/scores';
import { getLocalDate } from '../../utils/timeZone';

type LocationListItemProps = Omit<LocationRowProps, 'caption' | 'score'>;

/** A location with its nearest town and, unless it is locked, today's score. */
export default function LocationListItem(
  props: LocationListItemProps,
): JSX.Element {
  const { location, isLocked } = props;
  const { t } = useTranslation();
  const mapData = useMapData();
  const caption = useMemo(
    () =>
      (mapData && formatPositionCaption(t, mapData, location)) ??
      formatCoordinates(t, location),
    [t, mapData, location],
  );
  // React yields between the rows of a deferred render, so scoring 20 locations blocks no input.
  const isDeferredRender = useDeferredValue(true, false);
  const score = useAppSelector(state => {
    if (isLocked || !isDeferredRender) {
      return null;
    }
    const today = getLocalDate(location.timeZone, state.clock.now);
    const day = selectDayForecast(state, location, today);
    return day?.scores.general.score ?? null;
  });
  return <LocationRow {...props} caption={caption} score={score} />;
}
