import type { JSX } from 'react';
import { getDownwindDeg } from '../../domain/today/sitWeather';
import Icon from '../common/Icon';

const SIZE = 14;

interface WindArrowProps {
  windDirDeg: number | null;
}

/** Points downwind. Without a direction, a wind symbol identifies the speed beside it. */
export default function WindArrow({ windDirDeg }: WindArrowProps): JSX.Element {
  if (windDirDeg === null) {
    return <Icon name="weather-windy" size={SIZE} color="info" />;
  }
  return (
    <Icon
      name="navigation"
      size={SIZE}
      color="info"
      style={{ transform: [{ rotate: `${getDownwindDeg(windDirDeg)}deg` }] }}
    />
  );
}
