import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { JSX } from 'react';

const BACKDROP_OPTIONS = {
  accessible: false,
  accessibilityLabel: null,
  accessibilityRole: null,
  appearsOnIndex: 0,
  disappearsOnIndex: -1,
  opacity: 0.65,
} as const;

export function DismissingBackdrop(
  props: BottomSheetBackdropProps,
): JSX.Element {
  return <BottomSheetBackdrop {...props} {...BACKDROP_OPTIONS} />;
}

export function InertBackdrop(props: BottomSheetBackdropProps): JSX.Element {
  return (
    <BottomSheetBackdrop
      {...props}
      {...BACKDROP_OPTIONS}
      pressBehavior="none"
    />
  );
}
