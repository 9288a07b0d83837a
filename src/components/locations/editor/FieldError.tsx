import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import IconText from '../../common/IconText';
import { useAnnouncement } from '../../common/useAnnouncement';

interface FieldErrorProps {
  message: string;
}

export default function FieldError({ message }: FieldErrorProps): JSX.Element {
  useAnnouncement(message);
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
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
