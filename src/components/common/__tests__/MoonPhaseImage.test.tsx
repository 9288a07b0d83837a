import { render, screen } from '@testing-library/react-native';
import MoonPhaseImage from '../MoonPhaseImage';

test.each([
  [52, 'rotate(0)'],
  [-45, 'rotate(180)'],
])('draws the disc at latitude %i with %s', (lat, transform) => {
  render(
    <MoonPhaseImage moonPhase={0.15} illumination={0.2} lat={lat} size={92} />,
  );

  expect(screen.UNSAFE_queryAllByProps({ transform })).not.toHaveLength(0);
});
