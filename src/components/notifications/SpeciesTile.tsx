import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import type { ScoreId } from '../../types/species';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import SpeciesPortrait from '../common/SpeciesPortrait';
import Touchable from '../common/Touchable';

const PORTRAIT_SIZE = 44;
/** "Schwarzwild" fits a third of a 320 pt screen up to this scale. */
const MAX_LABEL_FONT_SCALE = 1.2;

interface SpeciesTileProps {
  scoreId: ScoreId;
  isSelected: boolean;
  onPress: () => void;
}

export default function SpeciesTile({
  scoreId,
  isSelected,
  onPress,
}: SpeciesTileProps): JSX.Element {
  const { t } = useTranslation();
  const name = t(`species.name.${scoreId}`);
  return (
    <Touchable
      role="checkbox"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.tile}
    >
      <Card
        isHighlighted={isSelected}
        style={[styles.card, isSelected && styles.selectedCard]}
      >
        <View style={styles.portrait}>
          {scoreId === 'general' ? (
            <Icon name="gauge" size={36} />
          ) : (
            <SpeciesPortrait speciesId={scoreId} size={PORTRAIT_SIZE} />
          )}
        </View>
        <AppText
          variant="caption"
          color={isSelected ? 'text' : 'textSubtle'}
          align="center"
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        >
          {name}
        </AppText>
        {isSelected && (
          <View style={styles.checkMark}>
            <Icon name="check-circle" size={18} />
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '30%', flexGrow: 1 },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 0,
    paddingVertical: 8,
  },
  selectedCard: { backgroundColor: colors.surfaceRaised },
  portrait: { height: PORTRAIT_SIZE, justifyContent: 'center' },
  checkMark: { position: 'absolute', top: 6, right: 6 },
});
