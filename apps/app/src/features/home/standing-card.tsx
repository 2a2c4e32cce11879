import type { Standing } from '@rollbook/contract/members';
import type { ReactNode } from 'react';
import { describePerson, standingDetails, statusOf } from '@/features/members/words';
import { Avatar, Column, Details, InkCard, Row, StatusPill, Text } from '@/ui';

export function StandingCard({ standing, children }: { standing: Standing; children?: ReactNode }) {
  return (
    <InkCard>
      <Row gap={16}>
        <Avatar name={standing.name} picture={standing.photo} size={64} />
        <Column grow gap={4}>
          <Text variant="heading">{standing.name}</Text>
          <Row wrap gap={8}>
            <StatusPill {...statusOf(standing)} />
            <Text variant="small" color="muted">
              {describePerson(standing)}
            </Text>
          </Row>
        </Column>
      </Row>
      {standing.number ? <Details minWidth={72} items={standingDetails(standing)} /> : null}
      {children}
    </InkCard>
  );
}
