import { useEffect, type JSX } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import IconText from '../../common/IconText';

interface FieldErrorProps {
  message: string;
}

export default function FieldError({ message }: FieldErrorProps): JSX.Element {
  // VoiceOver has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View accessible role="alert" style={styles.error}>
      <IconText
        icon="alert-circle-outline"
        text={message}
        color="error"
        variant="secondary"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  error: { marginTop: 6 },
});
