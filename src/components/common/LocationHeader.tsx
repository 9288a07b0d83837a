import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/layout';
import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';
import Touchable from './Touchable';

interface LocationHeaderProps {
  name: string;
  subtitle: string;
  /** Without it the header has no location switcher. */
  onSwitchLocation?: () => void;
  onOpenSettings: () => void;
}

export default function LocationHeader({
  name,
  subtitle,
  onSwitchLocation,
  onOpenSettings,
}: LocationHeaderProps): JSX.Element {
  const { t } = useTranslation();
  const titles = (
    <>
      <View style={styles.nameRow}>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </AppText>
        {onSwitchLocation && <Icon name="chevron-down" color="text" />}
      </View>
      <AppText variant="secondary" color="textSubtle">
        {subtitle}
      </AppText>
    </>
  );
  return (
    <View style={styles.header}>
      {onSwitchLocation ? (
        <Touchable
          aria-label={`${t('common.switchLocation', { name })}, ${subtitle}`}
          onPress={onSwitchLocation}
          style={styles.titles}
        >
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      <IconButton
        icon="cog-outline"
        label={t('common.screen.settings')}
        onPress={onOpenSettings}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingLeft: spacing.screen + 4,
    paddingRight: spacing.screen,
    paddingTop: 4,
    paddingBottom: 8,
  },
  titles: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { flexShrink: 1 },
});
