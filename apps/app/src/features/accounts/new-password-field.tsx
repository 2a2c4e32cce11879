import { MIN_PASSWORD_LENGTH } from '@rollbook/contract/accounts';
import { Field, type ControlProps } from '@/ui';

export function NewPasswordField(props: ControlProps<string>) {
  return <Field kind="newPassword" hint={`At least ${MIN_PASSWORD_LENGTH} characters.`} {...props} />;
}
