import {
  CHANNELS,
  KINDS,
  OptOutChannel,
  preferences,
  PROVIDERS,
  type Preferences,
} from '@rollbook/contract/channels';
import { useForm, useRead, useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { usePushState } from '@/platform/push';
import {
  Banner,
  Button,
  Card,
  Column,
  Field,
  Form,
  QueryView,
  Row,
  RowsCard,
  Screen,
  Section,
  Skeleton,
  Switch,
  Text,
  TickBox,
} from '@/ui';
import { TurnOnPushButton } from './push-invitation';

const REFRESH = { refreshes: [preferences.get] };
const CELL = { minWidth: 60 };

const THIS_DEVICE = {
  granted: 'Push is on for this device.',
  undecided: 'Push is off for this device.',
  failed: 'This device could not be set up for push.',
  denied: "Push is blocked here. Allow notifications in your phone's or browser's settings.",
  unavailable: 'This browser cannot show pushes. On an iPhone, add this page to the Home Screen first.',
};

export function PreferencesScreen() {
  const { path, community } = useCommunity();
  const state = usePushState();
  return (
    <Screen title="Notification settings" subtitle={`For ${community.name}`} back={path('me')}>
      <Banner tone={state === 'granted' ? 'good' : 'neutral'} text={THIS_DEVICE[state]}>
        {(state === 'undecided' || state === 'failed') && <TurnOnPushButton />}
      </Banner>
      <QueryView query={useRead(preferences.get, {})} skeleton={<Skeleton blocks={[440, 80]} />}>
        {({ kinds, showChatText, messaging }) => (
          <>
            <RowsCard>
              <Row paddingX={16} paddingY={12}>
                <Text variant="caption" grow>
                  Tell me about
                </Text>
                {OptOutChannel.options.map((channel) => (
                  <Text key={channel} variant="caption" align="center" style={CELL}>
                    {CHANNELS[channel].label}
                  </Text>
                ))}
              </Row>
              {kinds.map((choices) => (
                <KindRow key={choices.kind} {...choices} />
              ))}
            </RowsCard>
            <ChatText on={showChatText} />
            {messaging && <Messaging {...messaging} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

type Choices = Preferences['kinds'][number];

function KindRow({ kind, ...chosen }: Choices) {
  return (
    <Row paddingX={16} paddingY={8}>
      <Column grow>
        <Text weight="medium">{KINDS[kind].label}</Text>
        <Text variant="small" color="muted">
          {KINDS[kind].hint}
        </Text>
      </Column>
      {OptOutChannel.options.map((channel) => (
        <Choice key={channel} kind={kind} channel={channel} on={chosen[channel]} />
      ))}
    </Row>
  );
}

function Choice({
  kind,
  channel,
  on,
}: Pick<Choices, 'kind'> & { channel: OptOutChannel; on: boolean | null }) {
  const { run } = useWrite(preferences.choose, REFRESH);
  const label = `${KINDS[kind].label}: ${CHANNELS[channel].label}`;
  return (
    <Row justify="center" style={CELL}>
      {on !== null && <TickBox label={label} checked={on} onPress={() => run({ kind, channel, on: !on })} />}
    </Row>
  );
}

function ChatText({ on }: { on: boolean }) {
  const { run } = useWrite(preferences.showChatText, REFRESH);
  return (
    <Card paddingY={8}>
      <Switch
        label="Show chat text in pushes"
        hint="Whoever sees your lock screen could read it."
        value={on}
        onChange={(wanted) => run({ on: wanted })}
      />
    </Card>
  );
}

function Messaging({ provider, number, on }: NonNullable<Preferences['messaging']>) {
  const { medium } = PROVIDERS[provider];
  const form = useForm(preferences.optIn, {
    ...REFRESH,
    initial: { number: number ?? '' },
    keepDraft: false,
  });
  const { run: stop, ...stopping } = useWrite(preferences.optOut, REFRESH);
  return (
    <Section title={`Announcements by ${medium}`}>
      {on ? (
        <Card align="flex-start">
          <Text>{`They go to ${String(number)}.`}</Text>
          <Button label="Stop these messages" {...stopping} onPress={() => stop({})} />
        </Card>
      ) : (
        <Card>
          <Form form={form} submitLabel={`Send them by ${medium}`}>
            <Field
              label="Mobile number"
              kind="phone"
              hint="With its country code. Reply STOP to any message to end them."
              {...form.field('number')}
            />
          </Form>
        </Card>
      )}
    </Section>
  );
}
