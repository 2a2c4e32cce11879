import type { IdCard } from '@rollbook/contract/cards';
import type { ReactNode } from 'react';
import { describePerson, standingDetails, statusOf } from '@/features/members/words';
import { useCommunity } from '@/platform/community';
import {
  Avatar,
  Column,
  Details,
  formatWebsite,
  Guilloche,
  InkCard,
  Microprint,
  Row,
  StatusPill,
  Text,
  Theme,
} from '@/ui';
import { QrCode } from '@/ui/display/qr-code';

const CODE_SIZE = 225;

/** An ink face that says who this is, on a paper stub that proves it. `children` stand under the code. */
export function CardFace({ card, children }: { card: IdCard; children: ReactNode }) {
  const { name, logo } = useCommunity().community;
  return (
    <InkCard padding={0} gap={0}>
      <Row gap={12} padding={16}>
        <Avatar name={name} picture={logo} />
        <Column grow>
          <Text weight="semibold">{name}</Text>
          <Text variant="caption">{card.organization ? 'Organization card' : 'Membership card'}</Text>
        </Column>
      </Row>
      <Microprint text={name} />
      <Column gap={16} padding={16}>
        <Row gap={16}>
          <Avatar name={card.name} picture={card.photo} size={120} />
          <Column grow gap={8}>
            <Text variant={card.name.length > 28 ? 'heading' : 'title'}>{card.name}</Text>
            <Text variant="small" color="muted">
              {describePerson(card)}
            </Text>
            <StatusPill {...statusOf(card)} />
          </Column>
        </Row>
        <Details minWidth={72} items={standingDetails(card)} />
        {card.organization && (
          <Details
            minWidth={72}
            items={[
              { label: 'Contact person', value: card.organization.contactPerson },
              { label: 'Website', value: formatWebsite(card.organization.website) },
            ]}
          />
        )}
      </Column>
      <Microprint text={`${card.name} ${card.number ?? ''}`} />
      <Theme ink={false}>
        <Column background="raised" gap={8} paddingY={12}>
          <Column align="center">
            <Guilloche pattern="band" left={0} right={0} top="24%" height="52%" opacity={0.5} />
            <QrCode value={card.code} label="QR code of this card" size={CODE_SIZE} />
          </Column>
          <Column paddingX={16}>{children}</Column>
        </Column>
      </Theme>
    </InkCard>
  );
}
