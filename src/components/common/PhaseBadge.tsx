import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { SeasonalPhase } from '../../types/species';
import Badge from './Badge';

/** The boost of a rut or a main mating season. */
const MIN_HIGHLIGHTED_BOOST = 8;

interface PhaseBadgeProps {
  phase: SeasonalPhase;
}

export default function PhaseBadge({ phase }: PhaseBadgeProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`species.phase.${phase.name}`)}
      isHighlighted={phase.boost >= MIN_HIGHLIGHTED_BOOST}
    />
  );
}
