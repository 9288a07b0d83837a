import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import Section from '../../components/common/Section';
import SpeciesGrid from '../../components/week/SpeciesGrid';
import { useDateColumns } from '../../components/week/useDateColumns';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useForecastStatus } from '../../hooks/useForecastStatus';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectVisibleLocation } from '../../store/selectors/selection';
import {
  selectWeekDates,
  selectWeekForecasts,
} from '../../store/selectors/week';
import { updateSelection } from '../../store/slices/selection';
import type { SpeciesId } from '../../types/species';

/** Species by days, at the visible location. */
export default function CompareSpecies(): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const location = useAppSelector(selectVisibleLocation);
  const columns = useDateColumns(useAppSelector(selectWeekDates));
  const dayForecasts = useAppSelector(selectWeekForecasts, shallowEqual);
  const { isLoading } = useForecastStatus(location);
  const title = t('week.compare.species', { name: location.name });

  function openDetail(scoreId: SpeciesId, date: string): void {
    dispatch(updateSelection({ date }));
    navigation.navigate('Detail', { scoreId });
  }

  return (
    <Section title={title}>
      <SpeciesGrid
        name={title}
        isLoading={isLoading && dayForecasts.length === 0}
        columns={columns}
        dayForecasts={dayForecasts}
        onPressCell={openDetail}
      />
    </Section>
  );
}
