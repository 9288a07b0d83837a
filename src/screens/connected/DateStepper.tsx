import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import AppText from '../../components/common/AppText';
import Stepper from '../../components/common/Stepper';
import { formatRelativeDate } from '../../domain/format/formatDate';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useVisibleDay } from '../../hooks/useVisibleDay';
import { selectAccessibleDates } from '../../store/selectors/access';
import { updateSelection } from '../../store/slices/selection';

/** The visible date, with step buttons when the entitlement allows more than one date. */
export default function DateStepper(): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { location, date, today } = useVisibleDay();
  const dates = useAppSelector(
    state => selectAccessibleDates(state, location),
    shallowEqual,
  );
  const dateText = formatRelativeDate(t, date, today);
  const title = (
    <AppText variant="headline" align="center">
      {dateText}
    </AppText>
  );
  if (dates.length === 1) {
    return title;
  }
  return (
    <Stepper
      variant="sequence"
      value={dates.indexOf(date)}
      valueText={dateText}
      range={{ min: 0, max: dates.length - 1, step: 1 }}
      onChange={index => dispatch(updateSelection({ date: dates[index] }))}
      decrementLabel={t('sunMoon.showPreviousDay')}
      incrementLabel={t('sunMoon.showNextDay')}
    >
      {title}
    </Stepper>
  );
}
