import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { version } from '../../package.json';
import AppText from '../components/common/AppText';
import ListCard from '../components/common/ListCard';
import ScreenLayout from '../components/common/ScreenLayout';
import Section from '../components/common/Section';
import StackHeader from '../components/common/StackHeader';
import NavigationRow from '../components/settings/NavigationRow';
import WindUnitRow from '../components/settings/WindUnitRow';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import type { RootScreenProps } from '../navigation/routes';
import { selectAreAlertsOn } from '../store/selectors/alerts';
import { updateSettings } from '../store/slices/settings';
import NightOffsetSetting from './connected/NightOffsetSetting';
import SubscriptionStatus from './connected/SubscriptionStatus';
import WeatherCreditLink from './connected/WeatherCreditLink';

const ABOUT_ROWS = [
  { page: 'score', icon: 'help-circle-outline' },
  { page: 'disclaimers', icon: 'scale-balance' },
  { page: 'privacy', icon: 'shield-lock-outline' },
  { page: 'terms', icon: 'file-document-outline' },
  { page: 'sources', icon: 'database-outline' },
  { page: 'licenses', icon: 'license' },
] as const;

export default function SettingsScreen({
  navigation,
}: RootScreenProps<'Settings'>): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const locationCount = useAppSelector(state => state.locations.length);
  const areAlertsOn = useAppSelector(selectAreAlertsOn);
  const windUnit = useAppSelector(state => state.settings.units);

  return (
    <ScreenLayout
      header={
        <StackHeader
          title={t('common.screen.settings')}
          onBack={() => navigation.goBack()}
        />
      }
    >
      <SubscriptionStatus />
      <ListCard>
        <NavigationRow
          icon="map-marker-outline"
          title={t('common.screen.locations')}
          value={String(locationCount)}
          onPress={() => navigation.navigate('Locations')}
        />
        <NavigationRow
          icon="bell-outline"
          title={t('common.screen.notifications')}
          value={areAlertsOn ? t('settings.on') : t('settings.off')}
          onPress={() => navigation.navigate('Notifications')}
        />
        <WindUnitRow
          unit={windUnit}
          onChange={units => dispatch(updateSettings({ units }))}
        />
      </ListCard>
      <Section title={t('settings.legalNight.title')}>
        <NightOffsetSetting />
      </Section>
      <Section title={t('settings.about')}>
        <ListCard>
          {ABOUT_ROWS.map(({ page, icon }) => (
            <NavigationRow
              key={page}
              icon={icon}
              title={t(`about.${page}.title`)}
              onPress={() => navigation.navigate('About', { page })}
            />
          ))}
        </ListCard>
      </Section>
      <View style={styles.footer}>
        <WeatherCreditLink />
        <AppText
          variant="caption"
          color="textCaption"
        >{`${t('common.appName')} ${version}`}</AppText>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', marginTop: -6 },
});
