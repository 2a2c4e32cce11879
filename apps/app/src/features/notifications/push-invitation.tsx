import AsyncStorage from '@react-native-async-storage/async-storage';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useState } from 'react';
import { registerForPush, usePushState } from '@/platform/push';
import { Banner, Button, toast } from '@/ui';

const DECLINED = 'rollbook.push-declined';

export function TurnOnPushButton() {
  async function turnOn() {
    const state = await registerForPush({ ask: true });
    if (state === 'granted') toast('Notifications are on.');
    if (state === 'failed')
      toast('This device could not be set up for notifications. Try again later.', 'bad');
  }
  return <Button label="Turn on notifications" onPress={() => void turnOn()} />;
}

/** Stands where someone has a reason to want a push, since a system asks its question only once. */
export function PushInvitation({ text }: { text: string }) {
  const [isDeclined, setDeclined] = useState(true);
  useEffect(() => void AsyncStorage.getItem(DECLINED).then((mark) => setDeclined(mark !== null)), []);
  if (usePushState() !== 'undecided' || isDeclined) return null;

  function decline() {
    setDeclined(true);
    void AsyncStorage.setItem(DECLINED, 'yes');
  }
  return (
    <Banner icon={Bell} text={text} onDismiss={decline}>
      <TurnOnPushButton />
    </Banner>
  );
}
