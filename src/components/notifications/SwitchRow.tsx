import type { JSX } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { colors } from '../../theme/colors';
import ListRow from '../common/ListRow';
import Touchable from '../common/Touchable';

const TRACK_COLORS = { false: colors.track, true: colors.switchTrack };

interface SwitchRowProps {
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, because the platform's switch is under 44 pt high. */
export default function SwitchRow({
  title,
  subtitle,
  isOn,
  onChange,
}: SwitchRowProps): JSX.Element {
  return (
    <Touchable
      role="switch"
      aria-label={`${title}. ${subtitle}`}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <ListRow title={title} subtitle={subtitle}>
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            trackColor={TRACK_COLORS}
            thumbColor={colors.onPrimary}
            ios_backgroundColor={TRACK_COLORS.false}
          />
        </View>
      </ListRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 4 },
  indicator: { pointerEvents: 'none' },
});
