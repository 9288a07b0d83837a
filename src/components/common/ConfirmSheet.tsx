import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import AppText from './AppText';
import Button from './Button';
import Sheet from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): JSX.Element {
  return (
    <Sheet title={title} onClose={onCancel}>
      <AppText color="textSubtle" style={styles.message}>
        {message}
      </AppText>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="text" onPress={onCancel} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: 8 },
});
