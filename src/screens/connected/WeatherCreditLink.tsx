import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/common/AppText';
import Touchable from '../../components/common/Touchable';
import { OPEN_METEO_URL } from '../../data/urls';
import { useAppDispatch } from '../../hooks/useAppStore';
import { openUrl } from '../../store/thunks/links';
import { sizes } from '../../theme/layout';

export default function WeatherCreditLink(): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Touchable
      role="link"
      onPress={() => void dispatch(openUrl(OPEN_METEO_URL))}
      style={styles.link}
    >
      <AppText variant="caption" color="accent" style={styles.text}>
        {t('weather.credit')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  text: { textDecorationLine: 'underline' },
});
