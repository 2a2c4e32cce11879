import { useState } from 'react';
import { Button, type ButtonProps } from '../basics/button';
import { Row } from '../basics/layout';
import { Text } from '../basics/text';
import { Sheet } from './sheet';

interface Question {
  title: string;
  /** What will happen, and to how many people. */
  text: string;
}

interface ConfirmProps extends Question {
  label: string;
  dangerous?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function Confirm({ title, text, label, dangerous, onConfirm, onClose }: ConfirmProps) {
  function confirm() {
    onClose();
    onConfirm();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{text}</Text>
      <Row wrap gap={8} justify="flex-end">
        <Button label={label.startsWith('Cancel') ? 'Keep it' : 'Cancel'} onPress={onClose} />
        <Button label={label} kind={dangerous ? 'solidDanger' : 'primary'} onPress={confirm} />
      </Row>
    </Sheet>
  );
}

/** A button that asks first. */
export function ConfirmButton({
  question,
  onPress,
  ...button
}: ButtonProps & { question: Question; onPress: () => void }) {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button {...button} onPress={() => setAsking(true)} />
      {isAsking && (
        <Confirm
          {...question}
          label={button.label}
          dangerous={button.kind === 'danger'}
          onConfirm={onPress}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
