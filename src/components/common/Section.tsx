import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from './AppText';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export default function Section({
  title,
  children,
}: SectionProps): JSX.Element {
  return (
    <View style={styles.section}>
      <AppText
        role="heading"
        variant="overline"
        color="textCaption"
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, marginTop: 12 },
  title: { marginHorizontal: 4 },
});
