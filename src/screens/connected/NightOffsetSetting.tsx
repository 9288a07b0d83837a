import { useMemo, type JSX } from 'react';
import NightOffsetCard from '../../components/settings/NightOffsetCard';
import { computeAdjacentAstroDays } from '../../domain/astro/computeAstroDay';
import { getLegalNightTonight } from '../../domain/settings/tonight';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useVisibleDay } from '../../hooks/useVisibleDay';
import { useZonedSubtitle } from '../../hooks/useZonedSubtitle';
import { updateSettings } from '../../store/slices/settings';

export default function NightOffsetSetting(): JSX.Element {
  const dispatch = useAppDispatch();
  const { location, today } = useVisibleDay();
  const locationLabel = useZonedSubtitle(location.name);
  const now = useAppSelector(state => state.clock.now);
  const nightOffsetMin = useAppSelector(state => state.settings.nightOffsetMin);
  const days = useMemo(
    () => computeAdjacentAstroDays(location, today),
    [location, today],
  );
  return (
    <NightOffsetCard
      nightOffsetMin={nightOffsetMin}
      tonight={getLegalNightTonight(days, nightOffsetMin, now)}
      timeZone={location.timeZone}
      locationLabel={locationLabel}
      onChange={value => dispatch(updateSettings({ nightOffsetMin: value }))}
    />
  );
}
