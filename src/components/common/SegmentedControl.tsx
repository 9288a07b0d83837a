import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, type ColorName } from '../../theme/colors';
import { radii, sizes } from '../../theme/layout';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

const SEGMENT_INSET = 3;

interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  selectedValue: Value;
  onChange: (value: Value) => void;
  background?: ColorName;
  /**
   * `equal` and `proportional` (to the labels) fill the available width. Use `content` inside a row:
   * on a phone, segments with `flexGrow` stretch the control to the width of the whole row.
   */
  segmentWidth?: 'equal' | 'proportional' | 'content';
}

export default function SegmentedControl<Value extends string | number>({
  label,
  segments,
  selectedValue,
  onChange,
  background = 'surface',
  segmentWidth = 'proportional',
}: SegmentedControlProps<Value>): JSX.Element {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors[background] }]}
    >
      {segments.map(segment => {
        const isSelected = segment.value === selectedValue;
        const color = isSelected ? 'onPrimary' : 'textCaption';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.accessibilityLabel ?? segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={[styles.touchTarget, styles[segmentWidth]]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {segment.icon && (
                <Icon name={segment.icon} size={14} color={color} />
              )}
              <AppText variant="label" color={color}>
                {segment.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderRadius: radii.control },
  touchTarget: {
    flexShrink: 1,
    minWidth: 60,
    minHeight: sizes.touchTarget,
    padding: SEGMENT_INSET,
  },
  equal: { flexGrow: 1, flexBasis: 0 },
  proportional: { flexGrow: 1 },
  content: { flexGrow: 0 },
  // With large text on a narrow phone, the label wraps below its icon.
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: radii.control - SEGMENT_INSET,
  },
  selected: { backgroundColor: colors.primary },
});
