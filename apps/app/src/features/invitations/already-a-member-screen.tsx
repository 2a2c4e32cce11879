import { home } from '@rollbook/contract/home';
import { invitations } from '@rollbook/contract/invitations';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, useRead } from '@/platform/api';
import { InCommunity, useCommunity } from '@/platform/community';
import { useUserId } from '@/platform/session/session';
import { Banner, CoverScreen, Field, Form, Skeleton, Text } from '@/ui';

export function AlreadyAMemberScreen() {
  return (
    <InCommunity>
      <FindRecord />
    </InCommunity>
  );
}

function FindRecord() {
  const { community, path } = useCommunity();
  const isSignedIn = useUserId() !== null;
  const me = useRead(home.me, {}, { enabled: isSignedIn });
  const email = me.data?.user.email;
  const [outcome, setOutcome] = useState<string>();
  const form = useForm(invitations.findRecord, {
    initial: { email },
    keepDraft: false,
    onDone: (answer) => (answer.outcome === 'attached' ? router.replace(path()) : setOutcome(answer.outcome)),
  });
  // Or their own address would land in the field while they are typing another.
  if (isSignedIn && !me.data && !me.problem) {
    return (
      <CoverScreen title="Already a member?" cover={community}>
        <Skeleton blocks={[160]} />
      </CoverScreen>
    );
  }
  return (
    <CoverScreen title="Already a member?" cover={community}>
      <Form
        form={form}
        submitLabel="Find my record"
        stacked
        secondary={email ? undefined : { label: 'Sign in', href: path() }}
      >
        <Text>
          There is no need to apply. Your card and your dates are waiting under the address that the office
          has for you.
        </Text>
        <Field label="E-mail address" kind="email" {...form.field('email')} />
        {outcome === 'mailed' && (
          <Banner
            tone="good"
            title="Look in your inbox"
            text="If a record on that address has no account yet, a link to it is on its way. If nothing comes, ask the office which address it has."
          />
        )}
        {outcome === 'no_mail' && (
          <Banner
            tone="warn"
            text={`${community.name} sends no e-mail from here. Ask its office for your invitation link.`}
          />
        )}
      </Form>
    </CoverScreen>
  );
}
