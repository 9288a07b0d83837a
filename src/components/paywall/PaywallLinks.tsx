import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme/layout';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

interface PaywallLinksProps {
  isRestoring: boolean;
  isRestoreDisabled: boolean;
  onRestore: () => void;
  onOpenPage: (page: (typeof LEGAL_PAGES)[number]) => void;
}

/** The renewal text and the controls that the stores require beside a subscription offer. */
export default function PaywallLinks({
  isRestoring,
  isRestoreDisabled,
  onRestore,
  onOpenPage,
}: PaywallLinksProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <View>
      <AppText variant="caption" color="textCaption" align="center">
        {t('paywall.renewal')}
      </AppText>
      <View style={styles.links}>
        <Touchable
          aria-busy={isRestoring}
          disabled={isRestoreDisabled}
          onPress={onRestore}
          style={styles.link}
        >
          <AppText variant="label" color="accent">
            {t(isRestoring ? 'paywall.restoring' : 'paywall.restore')}
          </AppText>
        </Touchable>
        {LEGAL_PAGES.map(page => (
          <Touchable
            key={page}
            role="link"
            onPress={() => onOpenPage(page)}
            style={styles.link}
          >
            <AppText variant="label" color="accent">
              {t(`paywall.${page}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: 8,
  },
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
