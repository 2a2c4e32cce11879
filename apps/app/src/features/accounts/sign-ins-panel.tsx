import { security } from '@rollbook/contract/security';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useList, useWrite } from '@/platform/api';
import {
  Button,
  ConfirmButton,
  dotted,
  formatWhen,
  ListRow,
  QueryView,
  RowsCard,
  Section,
  ShowMore,
  Skeleton,
} from '@/ui';

export function SignInsPanel() {
  const list = useList(security.signIns, {});
  return (
    <Section
      title="My devices"
      action={list.data?.some(({ isCurrent }) => !isCurrent) && <EndOthersButton />}
    >
      <QueryView query={list} skeleton={<Skeleton rows={1} />}>
        {(signIns) => (
          <RowsCard>
            {signIns.map(({ id, device, isHandheld, isCurrent, since, lastUsedAt }) => (
              <ListRow
                key={id}
                icon={isHandheld ? Smartphone : Monitor}
                title={device}
                subtitle={dotted(
                  isCurrent ? 'This device' : `Last used ${formatWhen(lastUsedAt)}`,
                  `Signed in ${formatWhen(since)}`,
                )}
                actions={!isCurrent && <EndButton id={id} device={device} />}
              />
            ))}
          </RowsCard>
        )}
      </QueryView>
      <ShowMore list={list} />
    </Section>
  );
}

function EndButton({ id, device }: { id: string; device: string }) {
  const { run, ...state } = useWrite(security.endSignIn, { done: `${device} is signed out.` });
  return (
    <Button kind="quiet" label="End" aria-label={`End: ${device}`} {...state} onPress={() => run({ id })} />
  );
}

function EndOthersButton() {
  const { run, ...state } = useWrite(security.endOtherSignIns, {
    done: 'Your other devices are signed out.',
  });
  return (
    <ConfirmButton
      kind="quiet"
      label="End all others"
      question={{ title: 'Sign out everywhere else?', text: 'Only this device will stay signed in.' }}
      {...state}
      onPress={() => run({})}
    />
  );
}
