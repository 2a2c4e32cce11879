import { Slug } from '@rollbook/contract/communities';
import { setup, type Reach } from '@rollbook/contract/setup';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { NewPasswordField } from '@/features/accounts/new-password-field';
import { ReachBanner } from '@/features/communities/reach-banner';
import { useForm, useRead, type PickedFile } from '@/platform/api';
import { beginSession, TOKEN_DELIVERY } from '@/platform/session/session';
import { Banner, Button, CoverScreen, Divider, Field, Form, QueryView, Skeleton, Text, Theme } from '@/ui';
import { wholeColor } from './community-fields';
import { NEW_COMMUNITY, NewCommunityFields, openNewCommunity } from './new-community';

const TITLE = 'Set up your association';

export function SetupScreen() {
  const { token } = useLocalSearchParams<{ token?: string }>();
  const [isOpening, setOpening] = useState(false);
  const status = useRead(setup.status, { token }, { save: false, enabled: !isOpening });
  if (status.data?.state === 'ready')
    return <SetupForm token={token} reach={status.data.reach} onCreated={() => setOpening(true)} />;

  return (
    <CoverScreen title={TITLE}>
      <QueryView query={status} skeleton={<Skeleton blocks={[160]} />}>
        {({ state }) =>
          state === 'done' ? (
            <>
              <Banner
                tone="good"
                title="This server is already set up"
                text="The set-up link works only once."
              />
              <Button kind="primary" label="Open Rollbook" href="/" />
            </>
          ) : (
            <Banner
              tone="warn"
              title="This is not the set-up link"
              text="The server prints the link each time it starts, until it is set up. Copy the whole of it from there."
            />
          )
        }
      </QueryView>
    </CoverScreen>
  );
}

function SetupForm({ token, reach, onCreated }: { token?: string; reach: Reach; onCreated: () => void }) {
  const [logo, setLogo] = useState<PickedFile | null>(null);
  const form = useForm(setup.complete, {
    initial: { ...TOKEN_DELIVERY, ...NEW_COMMUNITY, token, owner: { name: '', email: '', password: '' } },
    keepDraft: false,
    refreshes: [],
    async onDone(tokens, { slug }) {
      onCreated();
      await beginSession(tokens);
      await openNewCommunity(Slug.parse(slug), logo);
    },
  });
  return (
    <Theme brandColor={wholeColor(form.values.brandColor)}>
      <CoverScreen title={TITLE} subtitle="All but the short name can be changed later.">
        <ReachBanner reach={reach} />
        <Form form={form} submitLabel="Create community" stacked>
          <Text variant="caption" level={2}>
            The association
          </Text>
          <NewCommunityFields form={form} logo={logo} onLogo={setLogo} />
          <Divider />
          <Text variant="caption" level={2}>
            You, its first owner
          </Text>
          <Field label="Full name" kind="name" {...form.field('owner.name')} />
          <Field label="E-mail address" kind="email" {...form.field('owner.email')} />
          <NewPasswordField label="Password" {...form.field('owner.password')} />
        </Form>
      </CoverScreen>
    </Theme>
  );
}
