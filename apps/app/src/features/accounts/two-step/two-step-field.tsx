import { useState } from 'react';
import { Button, Column, Field, Row, type ControlProps } from '@/ui';

const FROM_APP = {
  label: 'Authenticator code',
  kind: 'code',
  hint: 'The six digits that your app shows.',
} as const;
const RECOVERY = {
  label: 'Recovery code',
  kind: 'verbatim',
  hint: 'Each works once. If you have lost these too, ask whoever runs this server.',
} as const;

export function TwoStepField(control: Omit<ControlProps<string>, 'label'> & { autoFocus?: boolean }) {
  const [hasApp, setHasApp] = useState(true);
  const look = hasApp ? FROM_APP : RECOVERY;
  function swap() {
    control.onChange('');
    setHasApp(!hasApp);
  }
  return (
    <Column>
      <Field key={look.kind} {...look} {...control} />
      <Row justify="flex-end">
        <Button kind="quiet" label={hasApp ? 'Use a recovery code' : 'Use the app'} onPress={swap} />
      </Row>
    </Column>
  );
}
