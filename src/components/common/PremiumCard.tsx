import type { JSX } from 'react';
import type { ViewProps } from 'react-native';
import { colors } from '../../theme/colors';
import Card from './Card';
import GradientFill from './GradientFill';

const STOPS = [
  { offset: 0, color: colors.premiumStart },
  { offset: 1, color: colors.premiumEnd },
];

export default function PremiumCard({
  children,
  ...viewProps
}: ViewProps): JSX.Element {
  return (
    <Card isHighlighted {...viewProps}>
      <GradientFill stops={STOPS} direction="diagonal" />
      {children}
    </Card>
  );
}
