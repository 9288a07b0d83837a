import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SeasonalPhase, SpeciesId } from '../../types/species';
import AppText from '../common/AppText';
import PhaseBadge from '../common/PhaseBadge';
import SpeciesPortrait from '../common/SpeciesPortrait';
import Touchable from '../common/Touchable';

interface SpeciesRowProps {
  speciesId: SpeciesId;
  phase: SeasonalPhase;
  /** The screen-reader text of `children`. */
  valueLabel: string;
  /** Without it the row is not a control. */
  onPress?: () => void;
  children: ReactNode;
}

export default function SpeciesRow({
  speciesId,
  phase,
  valueLabel,
  onPress,
  children,
}: SpeciesRowProps): JSX.Element {
  const { t } = useTranslation();
  const name = t(`species.name.${speciesId}`);
  const label = `${name}, ${valueLabel}, ${t(`species.phase.${phase.name}`)}`;
  const content = (
    <>
      <SpeciesPortrait speciesId={speciesId} size={48} />
      <View style={styles.texts}>
        <AppText variant="headline">{name}</AppText>
        <PhaseBadge phase={phase} />
      </View>
      {children}
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
    paddingHorizontal: 12,
  },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
