import { Button, Column, Row, StatusPill, Text } from '@/ui';
import { discard, resume, type OutboxItem } from '.';

/** Says that an item is pending, or why it has not gone and what can be done. */
export function UnsentStatus({ item, onEdit }: { item: OutboxItem; onEdit: () => void }) {
  if (item.state === 'pending') return <StatusPill label="pending" tone="neutral" />;
  const isRefused = item.state === 'refused';
  return (
    <Column role="alert">
      <Text variant="small" color={isRefused ? 'bad' : 'warn'}>
        {isRefused
          ? `Not sent. ${item.problem ?? ''}`
          : 'This has waited for over a day. Should it still go?'}
      </Text>
      <Row wrap>
        <Button kind="quiet" label={isRefused ? 'Retry' : 'Send now'} onPress={() => resume(item)} />
        <Button kind="quiet" label="Edit" onPress={onEdit} />
        <Button kind="quiet" label="Discard" onPress={() => discard(item)} />
      </Row>
    </Column>
  );
}
