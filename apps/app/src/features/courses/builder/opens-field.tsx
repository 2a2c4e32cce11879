import type { ControlProps } from '@/ui';
import { InstantField } from '@/ui/forms/instant-field';

export function OpensField(control: Omit<ControlProps<string | null>, 'label'>) {
  return (
    <InstantField
      label="Available from"
      optional
      hint="Until then, learners see only its title."
      {...control}
    />
  );
}
