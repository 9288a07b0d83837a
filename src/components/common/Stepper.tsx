import { useState, type JSX, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clampValue } from '../../utils/math';
import IconButton from './IconButton';
import { useUiServices } from './UiServicesContext';
import { useAnnouncement } from './useAnnouncement';

const VARIANTS = {
  amount: {
    decrementIcon: 'minus',
    incrementIcon: 'plus',
    background: 'surfaceRaised',
  },
  sequence: {
    decrementIcon: 'chevron-left',
    incrementIcon: 'chevron-right',
    background: 'shade',
  },
} as const;

interface StepperProps {
  variant: keyof typeof VARIANTS;
  value: number;
  /** What VoiceOver speaks after a button has changed `value`. */
  valueText: string;
  range: { min: number; max: number; step: number };
  onChange: (value: number) => void;
  decrementLabel: string;
  incrementLabel: string;
  /** The display of `value`, between the buttons. */
  children: ReactNode;
}

export default function Stepper({
  variant,
  value,
  valueText,
  range,
  onChange,
  decrementLabel,
  incrementLabel,
  children,
}: StepperProps): JSX.Element {
  const { haptics } = useUiServices();
  const { decrementIcon, incrementIcon, background } = VARIANTS[variant];
  const [requestedValue, setRequestedValue] = useState<number | null>(null);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    // A change by another control ends the request, so a return to its value is not announced.
    if (value !== requestedValue) {
      setRequestedValue(null);
    }
  }
  useAnnouncement(value === requestedValue ? valueText : null);

  function changeValue(delta: number): void {
    const nextValue = clampValue(value + delta, range.min, range.max);
    haptics.triggerSelection();
    setRequestedValue(nextValue);
    onChange(nextValue);
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={decrementIcon}
        label={decrementLabel}
        background={background}
        isDisabled={value <= range.min}
        onPress={() => changeValue(-range.step)}
      />
      <View aria-live="polite" style={styles.value}>
        {children}
      </View>
      <IconButton
        icon={incrementIcon}
        label={incrementLabel}
        background={background}
        isDisabled={value >= range.max}
        onPress={() => changeValue(range.step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  value: { flex: 1, alignItems: 'center' },
});
