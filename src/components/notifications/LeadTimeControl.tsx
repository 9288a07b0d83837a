import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SETTING_RANGES } from '../../data/defaults';
import type { Translate } from '../../types/translate';
import AppText from '../common/AppText';
import SegmentedControl from '../common/SegmentedControl';
import { useIsCompactLayout } from '../common/useIsCompactLayout';

const LONGEST_LEAD_DAYS = SETTING_RANGES.leadDays.max;
const LEAD_DAY_OPTIONS = [...Array(LONGEST_LEAD_DAYS + 1).keys()];

interface LeadTimeControlProps {
  leadDays: number;
  /** The options above this value are locked. */
  maxLeadDays: number;
  onChange: (leadDays: number) => void;
  onLockedPress: (leadDays: number) => void;
}

function formatLeadTime(t: Translate, leadDays: number): string {
  if (leadDays === 0) {
    return t('common.today');
  }
  return leadDays === 1
    ? t('alerts.leadTime.oneDay')
    : t('alerts.leadTime.days', { leadDays });
}

function formatDescription(
  t: Translate,
  leadDays: number,
  maxLeadDays: number,
): string {
  if (maxLeadDays === 0) {
    const leadTime = formatLeadTime(t, LONGEST_LEAD_DAYS);
    return t('alerts.leadTime.freeDescription', { leadTime });
  }
  if (leadDays === 0) {
    return t('alerts.leadTime.sameDayDescription');
  }
  const leadTime = formatLeadTime(t, leadDays);
  return t('alerts.leadTime.aheadDescription', { leadTime });
}

export default function LeadTimeControl({
  leadDays,
  maxLeadDays,
  onChange,
  onLockedPress,
}: LeadTimeControlProps): JSX.Element {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const isLocked = (value: number): boolean => value > maxLeadDays;
  const segments = LEAD_DAY_OPTIONS.map(value => {
    const label = formatLeadTime(t, value);
    if (!isLocked(value)) {
      return { value, label };
    }
    const accessibilityLabel = t('alerts.leadTime.locked', { leadTime: label });
    return { value, label, accessibilityLabel, icon: 'lock-outline' as const };
  });
  return (
    <>
      <SegmentedControl
        label={t('alerts.leadTime.title')}
        segments={segments}
        selectedValue={leadDays}
        segmentWidth={isCompact ? 'proportional' : 'equal'}
        onChange={value =>
          isLocked(value) ? onLockedPress(value) : onChange(value)
        }
      />
      <AppText variant="caption" color="textCaption" style={styles.description}>
        {formatDescription(t, leadDays, maxLeadDays)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  description: { marginHorizontal: 4 },
});
