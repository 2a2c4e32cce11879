import { Button, Column } from '@/ui';
import { withNext } from './next-path';

/** For a public page whose next step needs an account. A `name` is filled in for a new one. */
export function WayIn({ label, next, name }: { label: string; next: string; name?: string }) {
  const signUp = withNext('/sign-up', next) + (name ? `&name=${encodeURIComponent(name)}` : '');
  return (
    <Column gap={8}>
      <Button kind="primary" label={label} href={signUp} />
      <Button kind="quiet" label="I already have an account" href={withNext('/sign-in', next)} />
    </Column>
  );
}
