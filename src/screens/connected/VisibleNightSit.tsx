import type { JSX } from 'react';
import NightSitCard from '../../components/detail/NightSitCard';
import { useAppSelector } from '../../hooks/useAppStore';
import {
  selectNightSit,
  selectNightSitDate,
} from '../../store/selectors/nightSit';
import { selectVisibleLocation } from '../../store/selectors/selection';
import type { AstroDay } from '../../types/astro';
import type { SpeciesId } from '../../types/species';

interface VisibleNightSitProps {
  speciesId: SpeciesId;
  astro: AstroDay;
}

/** The night sit of the visible location and date, if the species and the night have one. */
export default function VisibleNightSit({
  speciesId,
  astro,
}: VisibleNightSitProps): JSX.Element | null {
  const location = useAppSelector(selectVisibleLocation);
  const eveningDate = useAppSelector(selectNightSitDate);
  const nightSit = useAppSelector(state => selectNightSit(state, speciesId));
  const now = useAppSelector(state => state.clock.now);
  return (
    nightSit && (
      <NightSitCard
        nightSit={nightSit}
        eveningDate={eveningDate}
        astro={astro}
        location={location}
        now={now}
      />
    )
  );
}
