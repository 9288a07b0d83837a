import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SETTING_RANGES } from '../../data/defaults';
import { formatThresholdFrequency } from '../../domain/alerts/alertSettings';
import { formatScoreLabel } from '../../domain/format/formatScore';
import { spacing } from '../../theme/layout';
import { getScoreColorName } from '../../theme/scoreColor';
import AppText from '../common/AppText';
import Stepper from '../common/Stepper';

interface ThresholdStepperProps {
  threshold: number;
  onChange: (threshold: number) => void;
}

export default function ThresholdStepper({
  threshold,
  onChange,
}: ThresholdStepperProps): JSX.Element {
  const { t } = useTranslation();
  const scoreLabel = formatScoreLabel(t, threshold);
  return (
    <View style={styles.container}>
      <Stepper
        variant="amount"
        value={threshold}
        valueText={scoreLabel}
        range={SETTING_RANGES.notifyThreshold}
        onChange={onChange}
        decrementLabel={t('alerts.threshold.decrement')}
        incrementLabel={t('alerts.threshold.increment')}
      >
        <AppText
          variant="title"
          color={getScoreColorName(threshold)}
          aria-label={scoreLabel}
        >
          {threshold}
        </AppText>
      </Stepper>
      <AppText variant="secondary" color="textSubtle" align="center">
        {formatThresholdFrequency(t, threshold)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2, padding: spacing.card },
});
