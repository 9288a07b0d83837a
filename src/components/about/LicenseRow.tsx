import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/layout';
import type { Library } from '../../types/license';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import Touchable from '../common/Touchable';

interface LicenseRowProps {
  library: Library;
  paragraphs: readonly string[];
  isExpanded: boolean;
  onToggle: (name: string) => void;
}

function LicenseRow({
  library: { name, license, paragraphIndexes },
  paragraphs,
  isExpanded,
  onToggle,
}: LicenseRowProps): JSX.Element {
  return (
    <ListCard>
      <Touchable
        aria-label={`${name}, ${license}`}
        aria-expanded={isExpanded}
        onPress={() => onToggle(name)}
      >
        <ListRow title={name} subtitle={license}>
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={20}
            color="textCaption"
          />
        </ListRow>
      </Touchable>
      {isExpanded && (
        <View style={styles.text}>
          {paragraphIndexes.map((paragraphIndex, index) => (
            <AppText
              key={index}
              variant="secondary"
              color="textSubtle"
              accessibilityLanguage="en"
            >
              {paragraphs[paragraphIndex]}
            </AppText>
          ))}
        </View>
      )}
    </ListCard>
  );
}

export default memo(LicenseRow);

const styles = StyleSheet.create({
  text: { gap: 10, padding: spacing.card },
});
