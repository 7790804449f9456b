import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm(): void;
  /** Also called before `onConfirm`. */
  onClose(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onClose,
}: Props) {
  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText tone="soft">{message}</AppText>
      <ButtonRow>
        <Button label="Cancel" variant="secondary" onPress={onClose} />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={handleConfirm}
        />
      </ButtonRow>
    </Sheet>
  );
}
