import { home } from '@rollbook/contract/home';
import { privacy } from '@rollbook/contract/privacy';
import { router } from 'expo-router';
import { useRead, useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { ConfirmButton, Row } from '@/ui';

export function LeaveButton() {
  const { id, name } = useCommunity().community;
  const belongs = useRead(home.me, {}).data?.memberships.some(({ community }) => community.id === id);
  const { run, ...state } = useWrite(privacy.leave, {
    done: `You have left ${name}.`,
    onDone: () => router.replace('/'),
  });
  if (!belongs) return null;
  return (
    <Row>
      <ConfirmButton
        kind="danger"
        label="Leave this community"
        {...state}
        question={{
          title: `Leave ${name}?`,
          text: 'Your membership and any duties end today, and an open application is withdrawn. The office keeps your record. To come back, you would apply again.',
        }}
        onPress={() => run({})}
      />
    </Row>
  );
}
