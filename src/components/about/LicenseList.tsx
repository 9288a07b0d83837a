import { useCallback, useState, type JSX } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import licenseData from '../../data/generated/licenses.json';
import { spacing } from '../../theme/layout';
import LicenseRow from './LicenseRow';

const WINDOW_SCREEN_COUNT = 7;

interface LicenseListProps {
  intro: JSX.Element;
}

/** Import this with `lazy` only. A static import would evaluate the licence texts at the app's start. */
export default function LicenseList({ intro }: LicenseListProps): JSX.Element {
  const insets = useSafeAreaInsets();
  // The list unmounts distant rows, so they cannot hold this state.
  const [expandedNames, setExpandedNames] = useState<string[]>([]);
  const toggleLibrary = useCallback((name: string) => {
    setExpandedNames(names =>
      names.includes(name)
        ? names.filter(other => other !== name)
        : [...names, name],
    );
  }, []);

  return (
    <FlatList
      data={licenseData.libraries}
      windowSize={WINDOW_SCREEN_COUNT}
      extraData={expandedNames}
      keyExtractor={library => library.name}
      renderItem={({ item: library }) => (
        <LicenseRow
          library={library}
          paragraphs={licenseData.paragraphs}
          isExpanded={expandedNames.includes(library.name)}
          onToggle={toggleLibrary}
        />
      )}
      ItemSeparatorComponent={RowGap}
      ListHeaderComponent={intro}
      ListHeaderComponentStyle={styles.intro}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: spacing.screen + insets.bottom },
      ]}
    />
  );
}

function RowGap(): JSX.Element {
  return <View style={styles.rowGap} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingTop: 4 },
  intro: { marginBottom: spacing.gap },
  rowGap: { height: 8 },
});
