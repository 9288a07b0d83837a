import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../common/AppText';

interface PageIntroProps {
  headline: string;
  summary: string;
}

export default function PageIntro({
  headline,
  summary,
}: PageIntroProps): JSX.Element {
  return (
    <View style={styles.intro}>
      <AppText role="heading" variant="title">
        {headline}
      </AppText>
      <AppText color="textSubtle">{summary}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: 6, paddingHorizontal: 4, paddingTop: 10, paddingBottom: 6 },
});
