import { cards } from '@rollbook/contract/cards';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { Button } from '@/ui';

export function ShowCardButton() {
  const { can, path } = useCommunity();
  // Saved ahead, for the member who first opens it at a door with no signal.
  useRead(cards.get, {}, { enabled: can(cards.get) });
  return can(cards.get) && <Button label="Show my card" icon={QrCode} href={path('card')} />;
}
