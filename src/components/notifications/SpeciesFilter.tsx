import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toggleSpecies } from '../../domain/alerts/alertSettings';
import { SCORE_IDS, type ScoreId } from '../../types/species';
import IconText from '../common/IconText';
import { useUiServices } from '../common/UiServicesContext';
import { useAnnouncement } from '../common/useAnnouncement';
import SpeciesTile from './SpeciesTile';

interface SpeciesFilterProps {
  selectedIds: readonly ScoreId[];
  /** Never called with an empty array. */
  onChange: (selectedIds: ScoreId[]) => void;
}

export default function SpeciesFilter({
  selectedIds,
  onChange,
}: SpeciesFilterProps): JSX.Element {
  const { t } = useTranslation();
  const { haptics } = useUiServices();
  const [isRemovalRejected, setIsRemovalRejected] = useState(false);
  const message = isRemovalRejected ? t('alerts.species.required') : null;
  useAnnouncement(message);

  function handleTilePress(scoreId: ScoreId): void {
    const nextIds = toggleSpecies(selectedIds, scoreId);
    setIsRemovalRejected(nextIds === null);
    if (nextIds) {
      haptics.triggerSelection();
      onChange(nextIds);
    }
  }

  return (
    <>
      {message !== null && (
        <View role="alert" aria-live="polite" style={styles.message}>
          <IconText icon="information-outline" text={message} color="sun" />
        </View>
      )}
      <View style={styles.grid}>
        {SCORE_IDS.map(scoreId => (
          <SpeciesTile
            key={scoreId}
            scoreId={scoreId}
            isSelected={selectedIds.includes(scoreId)}
            onPress={() => handleTilePress(scoreId)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  message: { marginHorizontal: 4 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
