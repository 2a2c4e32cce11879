import { accounts } from '@rollbook/contract/accounts';
import LogOut from 'lucide-react-native/icons/log-out';
import { useWrite } from '@/platform/api';
import { endSession, TOKEN_DELIVERY } from '@/platform/session/session';
import { Button } from '@/ui';

export function SignOutButton() {
  const { run, ...state } = useWrite(accounts.signOut, {
    refreshes: [],
    onDone: () => endSession({ leftOnPurpose: true }),
  });
  return <Button label="Sign out" icon={LogOut} {...state} onPress={() => run(TOKEN_DELIVERY)} />;
}
