import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import WeatherCreditLink from './WeatherCreditLink';

/** The disclaimer and the weather credit that each screen with scores ends with. */
export default function ScoreFooter(): JSX.Element {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      <AppText variant="caption" color="textCaption" align="center">
        {t('common.footer.conditions')}
      </AppText>
      <AppText variant="caption" color="textCaption" align="center">
        {t('common.footer.season')}
      </AppText>
      <WeatherCreditLink />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', marginTop: 6, marginBottom: -8 },
});
