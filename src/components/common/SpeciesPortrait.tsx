import { memo, type JSX } from 'react';
import Svg, { Path } from 'react-native-svg';
import portraits from '../../assets/art/portraits.json';
import type { SpeciesId } from '../../types/species';

interface SpeciesPortraitProps {
  speciesId: SpeciesId;
  size: number;
}

export default memo(function SpeciesPortrait({
  speciesId,
  size,
}: SpeciesPortraitProps): JSX.Element {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      {portraits[speciesId].map((pathProps, index) => (
        <Path key={index} {...pathProps} />
      ))}
    </Svg>
  );
});
