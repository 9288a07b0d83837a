import type { JSX } from 'react';
import { View, type FlexStyle, type StyleProp } from 'react-native';
import type { EventText } from '../../domain/sunMoon/eventText';
import AppText from '../common/AppText';

interface EventTimeProps extends EventText {
  align?: 'right';
  style?: StyleProp<FlexStyle>;
}

export default function EventTime({
  time,
  note,
  align,
  style,
}: EventTimeProps): JSX.Element {
  if (time === undefined) {
    return (
      <AppText
        variant="secondary"
        color="textSubtle"
        align={align}
        style={style}
      >
        {note}
      </AppText>
    );
  }
  if (note === undefined) {
    return (
      <AppText variant="subtitle" align={align} style={style}>
        {time}
      </AppText>
    );
  }
  return (
    <View style={style}>
      <AppText variant="subtitle" align={align}>
        {time}
      </AppText>
      <AppText variant="badge" color="accent" align={align}>
        {note}
      </AppText>
    </View>
  );
}
