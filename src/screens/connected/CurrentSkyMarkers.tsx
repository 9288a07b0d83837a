import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import SkyMarkers from '../../components/sunMoon/SkyMarkers';
import type { SkyViewport } from '../../domain/sunMoon/skyGeometry';
import { formatSunCountdown } from '../../domain/sunMoon/sunCountdown';
import { useAppSelector } from '../../hooks/useAppStore';
import type { AdjacentAstroDays } from '../../types/astro';
import type { LegalNights } from '../../types/score';
import { isInRange } from '../../utils/timeRange';

interface CurrentSkyMarkersProps {
  viewport: SkyViewport;
  days: AdjacentAstroDays;
  legalNights: LegalNights;
}

export default function CurrentSkyMarkers({
  viewport,
  days,
  legalNights,
}: CurrentSkyMarkersProps): JSX.Element | null {
  const { t } = useTranslation();
  const now = useAppSelector(state => state.clock.now);
  if (!isInRange(now, viewport.range)) {
    return null;
  }
  return (
    <SkyMarkers
      viewport={viewport}
      day={days.current}
      now={now}
      caption={formatSunCountdown(t, days, legalNights, now)}
    />
  );
}
