import { Button, Column } from '@/ui';
import { withNext } from './next-path';

/** For a public page whose next step needs an account. */
export function WayIn({ label, next }: { label: string; next: string }) {
  return (
    <Column gap={8}>
      <Button kind="primary" label={label} href={withNext('/sign-up', next)} />
      <Button kind="quiet" label="I already have an account" href={withNext('/sign-in', next)} />
    </Column>
  );
}
