import { Children, isValidElement, type JSX, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type { SkeletonProps } from '../../src/components/common/UiServicesContext';
import { colors } from '../../src/theme/colors';

function fillLeaves(nodes: ReactNode): ReactNode {
  return Children.map(nodes, node => {
    if (!isValidElement<ViewProps>(node)) {
      return null;
    }
    const { children, style } = node.props;
    return children ? (
      <View style={style}>{fillLeaves(children)}</View>
    ) : (
      <View style={[style, { backgroundColor: colors.surfaceRaised }]} />
    );
  });
}

/** Draws the blocks of the phone's skeleton without its native shimmer. */
export default function FakeSkeleton({ children }: SkeletonProps): JSX.Element {
  return <View>{fillLeaves(children)}</View>;
}
