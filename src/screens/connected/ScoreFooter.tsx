import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Touchable from '../../components/common/Touchable';
import { OPEN_METEO_URL } from '../../data/urls';
import { useAppDispatch } from '../../hooks/useAppStore';
import { openUrl } from '../../store/thunks/links';
import { sizes } from '../../theme/layout';

/** The disclaimer and the weather credit that each screen with scores ends with. */
export default function ScoreFooter(): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <View style={styles.footer}>
      <AppText variant="caption" color="textCaption" align="center">
        {t('common.footer.conditions')}
      </AppText>
      <AppText variant="caption" color="textCaption" align="center">
        {t('common.footer.season')}
      </AppText>
      <Touchable
        role="link"
        onPress={() => void dispatch(openUrl(OPEN_METEO_URL))}
        style={styles.link}
      >
        <AppText variant="caption" color="accent" style={styles.linkText}>
          {t('weather.credit')}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', marginTop: 6, marginBottom: -8 },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
});
