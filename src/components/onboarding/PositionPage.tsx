import { useEffect, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { SKY_SHADE_COLOR } from '../../theme/today';
import { interpolateClamped } from '../../utils/math';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import { useUiServices } from '../common/UiServicesContext';
import FeatureRow from './FeatureRow';
import OnboardingPage from './OnboardingPage';

interface PositionPageProps {
  isLocating: boolean;
  onUsePosition: () => void;
  onChooseOnMap: () => void;
  /** Must be stable: a new subscription would take Android's back button from an open sheet. */
  onBack: () => void;
}

export default function PositionPage({
  isLocating,
  onUsePosition,
  onChooseOnMap,
  onBack,
}: PositionPageProps): JSX.Element {
  const { t } = useTranslation();
  const { backButton } = useUiServices();
  const { height } = useWindowDimensions();
  const pinSize = Math.round(interpolateClamped(height, [568, 844], [28, 64]));
  const circlePadding = { padding: pinSize * 0.4 };

  useEffect(() => backButton.subscribeToPress(onBack), [backButton, onBack]);

  return (
    <OnboardingPage
      pageNumber={2}
      skyState="day"
      hero={
        <>
          <View style={styles.backButton}>
            <IconButton
              icon="chevron-left"
              label={t('common.back')}
              onPress={onBack}
            />
          </View>
          <View style={[styles.outerCircle, circlePadding]}>
            <View style={[styles.innerCircle, circlePadding]}>
              <Icon name="map-marker" size={pinSize} color="sun" />
            </View>
          </View>
        </>
      }
      buttons={
        <>
          <Button
            label={t(
              isLocating
                ? 'onboarding.findingPosition'
                : 'onboarding.usePosition',
            )}
            icon="crosshairs-gps"
            isBusy={isLocating}
            onPress={onUsePosition}
          />
          <Button
            label={t('onboarding.chooseOnMap')}
            variant="text"
            isDisabled={isLocating}
            onPress={onChooseOnMap}
          />
        </>
      }
    >
      <View style={styles.introduction}>
        <AppText role="heading" variant="title">
          {t('onboarding.locationTitle')}
        </AppText>
        <AppText color="textSubtle">{t('onboarding.locationMessage')}</AppText>
      </View>
      <FeatureRow feature="privacy" />
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({
  backButton: { position: 'absolute', top: 8, left: spacing.screen },
  outerCircle: { borderRadius: 100, backgroundColor: colors.track },
  innerCircle: { borderRadius: 100, backgroundColor: SKY_SHADE_COLOR },
  introduction: { gap: 10 },
});
