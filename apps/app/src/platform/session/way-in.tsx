import { Button, Column } from '@/ui';
import { withNext } from './next-path';

interface WayInProps {
  label: string;
  next: string;
  /** Filled in for a new account. */
  name?: string;
}

/** For a public page whose next step needs an account. */
export function WayIn({ label, next, name }: WayInProps) {
  const signUp = withNext('/sign-up', next) + (name ? `&name=${encodeURIComponent(name)}` : '');
  return (
    <Column gap={8}>
      <Button kind="primary" label={label} href={signUp} />
      <Button kind="quiet" label="I already have an account" href={withNext('/sign-in', next)} />
    </Column>
  );
}
