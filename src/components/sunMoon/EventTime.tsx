import type { JSX } from 'react';
import type { EventText } from '../../domain/sunMoon/eventText';
import AppText from '../common/AppText';

interface EventTimeProps extends EventText {
  align?: 'right';
}

export default function EventTime({
  time,
  note,
  align,
}: EventTimeProps): JSX.Element {
  if (time === undefined) {
    return (
      <AppText variant="secondary" color="textSubtle" align={align}>
        {note}
      </AppText>
    );
  }
  return (
    <>
      <AppText variant="subtitle" align={align}>
        {time}
      </AppText>
      {note !== undefined && (
        <AppText variant="badge" color="accent" align={align}>
          {note}
        </AppText>
      )}
    </>
  );
}
