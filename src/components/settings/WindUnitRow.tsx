import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { WIND_UNITS, type WindUnit } from '../../types/settings';
import ListRow from '../common/ListRow';
import SegmentedControl from '../common/SegmentedControl';

interface WindUnitRowProps {
  unit: WindUnit;
  onChange: (unit: WindUnit) => void;
}

export default function WindUnitRow({
  unit,
  onChange,
}: WindUnitRowProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <ListRow icon="weather-windy" title={t('settings.windSpeed')}>
      <SegmentedControl
        label={t('settings.windSpeed')}
        segments={WIND_UNITS.map(value => ({
          value,
          label: t(`format.windUnit.${value}`),
        }))}
        selectedValue={unit}
        onChange={onChange}
        background="background"
        segmentWidth="content"
      />
    </ListRow>
  );
}
