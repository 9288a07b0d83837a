import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import { useUiServices } from '../common/UiServicesContext';
import { useIsCompactLayout } from '../common/useIsCompactLayout';

interface MissingSpeciesScoreProps {
  isLoading: boolean;
}

/** The trailing part of a species row without weather data. */
export default function MissingSpeciesScore({
  isLoading,
}: MissingSpeciesScoreProps): JSX.Element {
  const { t } = useTranslation();
  const { Skeleton } = useUiServices();
  const isCompact = useIsCompactLayout();
  if (isLoading) {
    return (
      <Skeleton>
        <View style={styles.blocks}>
          {!isCompact && <View style={styles.barsBlock} />}
          <View style={styles.scoreBlock} />
        </View>
      </Skeleton>
    );
  }
  if (isCompact) {
    return <Icon name="cloud-off-outline" size={20} color="textCaption" />;
  }
  return (
    <AppText
      variant="caption"
      color="textCaption"
      align="right"
      style={styles.message}
    >
      {t('weather.needsData')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  blocks: { flexDirection: 'row' },
  barsBlock: { width: 72, height: 24, borderRadius: 8 },
  scoreBlock: { width: 40, height: 24, marginLeft: 12, borderRadius: 8 },
  message: { maxWidth: '36%' },
});
