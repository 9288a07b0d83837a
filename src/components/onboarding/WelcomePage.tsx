import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/layout';
import AppText from '../common/AppText';
import Button from '../common/Button';
import FeatureRow from './FeatureRow';
import OnboardingPage from './OnboardingPage';

interface WelcomePageProps {
  onContinue: () => void;
}

export default function WelcomePage({
  onContinue,
}: WelcomePageProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <OnboardingPage
      pageNumber={1}
      skyState="twilight"
      hero={
        <>
          <AppText
            role="heading"
            variant="display"
            allowFontScaling={false}
            style={styles.appName}
          >
            {t('common.appName')}
          </AppText>
          <AppText variant="bodyMedium" align="center" style={styles.tagline}>
            {t('onboarding.tagline')}
          </AppText>
        </>
      }
      buttons={<Button label={t('onboarding.continue')} onPress={onContinue} />}
    >
      <FeatureRow feature="score" />
      <FeatureRow feature="windows" />
      <FeatureRow feature="disclaimer" />
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({
  appName: { fontSize: 56, lineHeight: 66 },
  tagline: { marginHorizontal: spacing.screen },
});
