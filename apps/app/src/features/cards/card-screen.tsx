import { CARD_REFRESH_MS, cards } from '@rollbook/contract/cards';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useState } from 'react';
import { useRead } from '@/platform/api';
import { useBackTo } from '@/platform/community';
import { useIsOnline } from '@/platform/connection';
import { Banner, formatInstant, Icon, QueryView, Row, Screen, Skeleton, Text } from '@/ui';
import { CardFace } from './card-face';
import { PhotoButton } from './photo-button';

const OVERDUE_MS = 2 * CARD_REFRESH_MS;
const TICK_MS = 5000;

export function CardScreen() {
  const query = useRead(cards.get, {}, { refetchInterval: CARD_REFRESH_MS });
  return (
    <Screen title="ID Card" width="form" back={useBackTo('home')} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<Skeleton blocks={[560]} />}>
        {(card) => (
          <>
            <CardFace card={card}>
              <Freshness issuedAt={card.issuedAt} fetchedAt={query.fetchedAt} />
            </CardFace>
            <PhotoButton hasPhoto={card.photo !== null} isLogo={card.organization !== null} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

/** The code's age is counted from when this device got it, so a wrong clock on the device does not matter. */
function Freshness({ issuedAt, fetchedAt }: { issuedAt: string; fetchedAt: number }) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);

  if (!useIsOnline() || now - fetchedAt > OVERDUE_MS)
    return (
      <Banner tone="warn" text={`This card may be stale. It was saved on ${formatInstant(issuedAt)}.`} />
    );
  return (
    <Row gap={8} justify="center">
      <Icon icon={ShieldCheck} color="accent" size={16} />
      <Text variant="caption">{`Signed ${formatInstant(issuedAt)}`}</Text>
    </Row>
  );
}
