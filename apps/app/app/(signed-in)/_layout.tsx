import { RequireSignIn } from '@/shell/require-sign-in';
import { ScreenStack } from '@/shell/screen-stack';

export default function SignedInLayout() {
  return (
    <RequireSignIn>
      <ScreenStack />
    </RequireSignIn>
  );
}
