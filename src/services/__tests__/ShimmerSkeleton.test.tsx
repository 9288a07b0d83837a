import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../../theme/colors';
import ShimmerSkeleton from '../ShimmerSkeleton';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));
jest.useFakeTimers();

function renderSkeleton({ isMotionReduced }: { isMotionReduced: boolean }) {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  render(
    <ShimmerSkeleton>
      <View style={{ width: 200, height: 20 }} />
    </ShimmerSkeleton>,
  );
  fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: { width: 200, height: 20 } },
  });
}

test('gives the shimmer the full height of the placeholder', () => {
  renderSkeleton({ isMotionReduced: false });

  const { style } = screen.UNSAFE_getByType(LinearGradient).props;

  expect(StyleSheet.flatten(style)).toMatchObject({ top: 0, bottom: 0 });
});

test('renders no shimmer when motion is reduced', () => {
  renderSkeleton({ isMotionReduced: true });

  expect(screen.UNSAFE_queryByType(LinearGradient)).toBeNull();
});

test("fills a block with a colour that differs from a card's", () => {
  renderSkeleton({ isMotionReduced: true });

  const backgroundColors = screen
    .UNSAFE_getAllByType(View)
    .map(({ props }) => StyleSheet.flatten(props.style)?.backgroundColor);

  expect(backgroundColors).toContain(colors.surfaceRaised);
});

test('keeps the size of a nested block whose style is an array', () => {
  render(
    <ShimmerSkeleton>
      <View>
        <View style={[{ width: 200 }, { height: 20 }]} />
      </View>
    </ShimmerSkeleton>,
  );

  const block = screen.UNSAFE_getAllByType(View).at(-1);

  expect(StyleSheet.flatten(block?.props.style)).toMatchObject({
    width: 200,
    height: 20,
  });
});
