import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import ListCard from '../components/common/ListCard';
import Notice from '../components/common/Notice';
import ScreenLayout from '../components/common/ScreenLayout';
import Section from '../components/common/Section';
import StackHeader from '../components/common/StackHeader';
import LeadTimeControl from '../components/notifications/LeadTimeControl';
import PermissionCard from '../components/notifications/PermissionCard';
import SpeciesFilter from '../components/notifications/SpeciesFilter';
import SwitchRow from '../components/notifications/SwitchRow';
import ThresholdStepper from '../components/notifications/ThresholdStepper';
import { getEffectiveLeadDays } from '../domain/alerts/alertSettings';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import type { RootScreenProps } from '../navigation/routes';
import { selectAccess } from '../store/selectors/access';
import {
  selectAreAlertsOn,
  selectPermissionProblem,
} from '../store/selectors/alerts';
import { updateSettings } from '../store/slices/settings';
import { openSystemSettings } from '../store/thunks/links';
import { requestNotificationPermission } from '../store/thunks/notificationPermission';
import type { Settings } from '../types/settings';

export default function NotificationsScreen({
  navigation,
}: RootScreenProps<'Notifications'>): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);
  const access = useAppSelector(selectAccess);
  const areAlertsOn = useAppSelector(selectAreAlertsOn);
  const permissionProblem = useAppSelector(selectPermissionProblem);

  function changeSettings(changes: Partial<Settings>): void {
    dispatch(updateSettings(changes));
  }

  function toggleAlerts(isOn: boolean): void {
    if (isOn) {
      void dispatch(requestNotificationPermission());
    } else {
      changeSettings({ notifyEnabled: false });
    }
  }

  function openPaywall(leadDays: number): void {
    navigation.navigate('Paywall', {
      intent: { type: 'setLeadDays', leadDays },
    });
  }

  return (
    <ScreenLayout
      header={
        <StackHeader
          title={t('common.screen.notifications')}
          onBack={() => navigation.goBack()}
        />
      }
    >
      <ListCard>
        <SwitchRow
          title={t('alerts.name')}
          subtitle={t('alerts.description')}
          isOn={areAlertsOn}
          onChange={toggleAlerts}
        />
      </ListCard>
      {permissionProblem && (
        <PermissionCard
          problem={permissionProblem}
          onOpenSystemSettings={() => void dispatch(openSystemSettings())}
        />
      )}
      <Section title={t('alerts.threshold.title')}>
        <ListCard>
          <ThresholdStepper
            threshold={settings.notifyThreshold}
            onChange={notifyThreshold => changeSettings({ notifyThreshold })}
          />
          <SwitchRow
            title={t('alerts.repeatLimit.title')}
            subtitle={t('alerts.repeatLimit.description')}
            isOn={settings.limitRepeatAlerts}
            onChange={limitRepeatAlerts =>
              changeSettings({ limitRepeatAlerts })
            }
          />
        </ListCard>
      </Section>
      <Section title={t('alerts.species.title')}>
        <SpeciesFilter
          selectedIds={settings.notifySpecies}
          onChange={notifySpecies => changeSettings({ notifySpecies })}
        />
      </Section>
      <Section title={t('alerts.leadTime.title')}>
        <LeadTimeControl
          leadDays={getEffectiveLeadDays(settings, access)}
          maxLeadDays={access.maxLeadDays}
          onChange={leadDays => changeSettings({ leadDays })}
          onLockedPress={openPaywall}
        />
      </Section>
      {areAlertsOn && (
        <Notice
          icon="battery-clock-outline"
          iconColor="accent"
          message={t('alerts.timingNote')}
        />
      )}
    </ScreenLayout>
  );
}
