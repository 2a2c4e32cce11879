import { accounts } from '@rollbook/contract/accounts';
import LogOut from 'lucide-react-native/icons/log-out';
import { useWrite } from '@/platform/api';
import { useUnsent } from '@/platform/outbox';
import { endSession, TOKEN_DELIVERY } from '@/platform/session/session';
import { Button, ConfirmButton, formatCount } from '@/ui';

export function SignOutButton() {
  const { run, ...state } = useWrite(accounts.signOut, {
    refreshes: [],
    onDone: () => endSession({ leftOnPurpose: true }),
  });
  const unsent = useUnsent().length;
  const button = { label: 'Sign out', icon: LogOut, ...state, onPress: () => run(TOKEN_DELIVERY) };
  if (unsent === 0) return <Button {...button} />;
  const text = `${formatCount(unsent, 'post or message has', 'posts or messages have')} not been sent, and will be lost.`;
  return <ConfirmButton {...button} question={{ title: 'Sign out?', text }} />;
}
