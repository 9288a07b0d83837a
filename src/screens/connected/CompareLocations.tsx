import { Fragment, useDeferredValue, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Section from '../../components/common/Section';
import { LOCATION_ROW_HEIGHT } from '../../components/week/LocationRowLayout';
import { useDateColumns } from '../../components/week/useDateColumns';
import WeekdayRow from '../../components/week/WeekdayRow';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIncrementalCount } from '../../hooks/useIncrementalCount';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectAccess } from '../../store/selectors/access';
import { selectWeekDates } from '../../store/selectors/week';
import { spacing } from '../../theme/layout';
import CompareLocationRow from './CompareLocationRow';

const INITIAL_ROW_COUNT = 1;

/** Repeating the weekdays keeps them in view in a long list, on the smallest phone too. */
const ROWS_PER_HEADER = 5;

/** Locations by days. Each row is scored when it mounts, and the rows mount one at a time. */
export default function CompareLocations(): JSX.Element {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { locations } = useAppSelector(selectAccess);
  const dates = useDeferredValue(useAppSelector(selectWeekDates));
  const columns = useDateColumns(dates);
  const rowCount = useIncrementalCount(INITIAL_ROW_COUNT, locations.length);
  const reservedHeight = (locations.length - rowCount) * LOCATION_ROW_HEIGHT;
  return (
    <Section title={t('common.screen.locations')}>
      <Card style={styles.card}>
        {locations.slice(0, rowCount).map((location, index) => (
          <Fragment key={location.id}>
            {index % ROWS_PER_HEADER === 0 && (
              <View style={styles.header}>
                <WeekdayRow columns={columns} />
              </View>
            )}
            <CompareLocationRow location={location} columns={columns} />
          </Fragment>
        ))}
        <View style={{ height: reservedHeight }} />
        {locations.length === 1 && (
          <Button
            label={t('week.compare.addLocation')}
            variant="outline"
            icon="plus"
            onPress={() => navigation.navigate('Locations', { isAdding: true })}
            style={styles.addButton}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, paddingTop: 0 },
  header: { paddingTop: spacing.card },
  addButton: { marginTop: spacing.gap },
});
