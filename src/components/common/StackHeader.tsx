import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme/layout';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  onBack: () => void;
}

export default function StackHeader({
  title,
  subtitle,
  onBack,
}: StackHeaderProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={t('common.back')}
        onPress={onBack}
        style={styles.backButton}
      >
        <Icon name="chevron-left" size={32} />
      </Touchable>
      <View style={styles.titles}>
        <AppText role="heading" variant="headline" align="center">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textCaption" align="center">
            {subtitle}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: 4 },
  backButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  titles: { flex: 1, marginRight: sizes.touchTarget },
});
