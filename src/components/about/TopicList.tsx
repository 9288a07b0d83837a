import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/layout';
import AppText from '../common/AppText';
import Icon, { type IconName } from '../common/Icon';
import ListCard from '../common/ListCard';

const TOPIC_ICONS = {
  dayScore: 'gauge',
  windows: 'binoculars',
  species: 'paw-outline',
  legalNight: 'weather-night',
  law: 'scale-balance',
  sunTimes: 'weather-sunset',
  safety: 'weather-lightning',
  estimates: 'paw-outline',
  solunar: 'moon-waning-crescent',
  storage: 'cellphone',
  position: 'crosshairs-gps',
  weather: 'cloud-outline',
  purchases: 'credit-card-outline',
  alerts: 'bell-outline',
  deletion: 'trash-can-outline',
  subscription: 'credit-card-outline',
  renewal: 'autorenew',
  expiry: 'lock-outline',
  availability: 'cloud-off-outline',
  responsibility: 'account-outline',
} as const satisfies Record<string, IconName>;

type TopicId = keyof typeof TOPIC_ICONS;

interface TopicListProps {
  topicIds: readonly TopicId[];
}

export default function TopicList({ topicIds }: TopicListProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <ListCard>
      {topicIds.map(id => (
        <View key={id} style={styles.row}>
          <Icon name={TOPIC_ICONS[id]} size={22} />
          <View style={styles.texts}>
            <AppText role="heading" variant="headline">
              {t(`about.topic.${id}.title`)}
            </AppText>
            <AppText color="textSubtle">{t(`about.topic.${id}.text`)}</AppText>
          </View>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap, padding: spacing.card },
  texts: { flex: 1, gap: 3 },
});
