import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SETTING_RANGES } from '../../data/defaults';
import { formatTimeRange } from '../../domain/format/formatTime';
import type { Tonight } from '../../domain/settings/tonight';
import { spacing } from '../../theme/layout';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Divider from '../common/Divider';
import Icon from '../common/Icon';
import Stepper from '../common/Stepper';

interface NightOffsetCardProps {
  nightOffsetMin: number;
  tonight: Tonight;
  timeZone: string;
  locationLabel: string;
  onChange: (nightOffsetMin: number) => void;
}

export default function NightOffsetCard({
  nightOffsetMin,
  tonight,
  timeZone,
  locationLabel,
  onChange,
}: NightOffsetCardProps): JSX.Element {
  const { t } = useTranslation();
  const offsetText = t('format.minutes', { minutes: nightOffsetMin });
  const tonightText =
    typeof tonight === 'string'
      ? t(`settings.legalNight.${tonight}`)
      : formatTimeRange(timeZone, tonight);
  return (
    <Card style={styles.card}>
      <View>
        <Stepper
          variant="amount"
          value={nightOffsetMin}
          valueText={offsetText}
          range={SETTING_RANGES.nightOffsetMin}
          onChange={onChange}
          decrementLabel={t('settings.legalNight.decrease')}
          incrementLabel={t('settings.legalNight.increase')}
        >
          <AppText variant="title">{offsetText}</AppText>
        </Stepper>
        <AppText variant="secondary" color="textSubtle" align="center">
          {t('settings.legalNight.offset')}
        </AppText>
      </View>
      <Divider />
      <View accessible style={styles.tonight}>
        <Icon name="weather-night" size={22} color="info" />
        <View style={styles.texts}>
          <AppText variant="headline">{tonightText}</AppText>
          <AppText variant="caption" color="textSubtle">
            {`${t('settings.legalNight.tonight')} · ${locationLabel}`}
          </AppText>
        </View>
      </View>
      <AppText variant="caption" color="textCaption">
        {t('settings.legalNight.note')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
  tonight: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  texts: { flex: 1 },
});
