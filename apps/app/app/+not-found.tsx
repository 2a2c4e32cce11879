import Compass from 'lucide-react-native/icons/compass';
import { Button, EmptyState, Screen } from '@/ui';

export default function NotFoundScreen() {
  return (
    <Screen title="Not found">
      <EmptyState
        icon={Compass}
        title="There is nothing at this address"
        text="Check the link, or start again from Home."
      >
        <Button kind="primary" label="Go to Home" href="/" />
      </EmptyState>
    </Screen>
  );
}
