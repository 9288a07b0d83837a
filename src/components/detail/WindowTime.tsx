import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatTimeRange } from '../../domain/format/formatTime';
import type { SitWindow } from '../../types/score';
import IconText from '../common/IconText';

const ICONS = {
  morning: 'weather-sunset-up',
  evening: 'weather-sunset-down',
} as const;

interface WindowTimeProps {
  kind: keyof typeof ICONS;
  window: SitWindow | null;
  timeZone: string;
}

export default function WindowTime({
  kind,
  window,
  timeZone,
}: WindowTimeProps): JSX.Element {
  const { t } = useTranslation();
  const text = window ? formatTimeRange(timeZone, window) : t('sit.noWindow');
  return (
    <View accessible aria-label={`${t(`sit.title.${kind}`)}, ${text}`}>
      <IconText
        icon={ICONS[kind]}
        text={text}
        variant={window ? 'label' : 'secondary'}
        color={window ? 'text' : 'textCaption'}
        iconColor="sun"
      />
    </View>
  );
}
