import type { Visibility } from '@rollbook/contract/profiles';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import Users from 'lucide-react-native/icons/users';
import { Segmented, Text, type ControlProps } from '@/ui';

const OPTIONS = [
  { value: 'public', label: 'Public', icon: Globe },
  { value: 'members', label: 'Members only', icon: Users },
  { value: 'hidden', label: 'Hidden', icon: EyeOff },
] as const;

/** `label` is that of the field. */
export function VisibilityToggle({ label, ...control }: ControlProps<Visibility> & { disabled?: boolean }) {
  return <Segmented label={`Who sees ${label}`} options={OPTIONS} {...control} />;
}

export function VisibilityKey() {
  return (
    <Text variant="small" color="muted">
      Public is for anyone who is signed in, and for the public page if you choose to be on it. Members only
      is for active members. Hidden is for you alone: not even the office sees it.
    </Text>
  );
}
