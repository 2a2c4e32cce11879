import { communityPath } from '@rollbook/contract/links';
import type { Output } from '@rollbook/contract/operation';
import { privacy } from '@rollbook/contract/privacy';
import { ConfirmedForm } from '@/features/accounts/confirmed-form';
import { useForm, useRead } from '@/platform/api';
import { endSession } from '@/platform/session/session';
import { Banner, Button, Card, Field, formatCount, QueryView, Screen, Section, Skeleton, Text } from '@/ui';

type Preview = Output<typeof privacy.deletionPreview>;

export function DeleteAccountScreen() {
  return (
    <Screen title="Delete my account" back="/account">
      <QueryView query={useRead(privacy.deletionPreview, {})} skeleton={<Skeleton blocks={[120, 120]} />}>
        {(preview) => {
          const owned = preview.communities.filter(({ isLastOwner }) => isLastOwner);
          return (
            <>
              <Consequences {...preview} />
              {owned.map(({ slug, name }) => (
                <Banner
                  key={slug}
                  tone="warn"
                  title={`You are the only lasting owner of ${name}`}
                  text="Make someone else an owner first."
                >
                  <Button label="Open the team" href={communityPath(slug, 'admin', 'team')} />
                </Banner>
              ))}
              {owned.length === 0 && <DeletionForm {...preview} />}
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}

function Consequences({ communities }: Preview) {
  return (
    <>
      <Section title="What goes">
        <Card gap={8}>
          <Text>You are signed out everywhere, and every membership ends today. This cannot be undone.</Text>
          <Text>
            Your contact details, profile, photo, documents, answers, chat messages and notifications are
            erased.
          </Text>
        </Card>
      </Section>
      {communities.length > 0 && (
        <Section title="What stays">
          <Card gap={8}>
            {communities.map(({ slug, name, keptYears }) => (
              <Text key={slug}>
                <Text weight="semibold">{name}</Text>
                {' keeps your number, terms, bills, credits and suspensions. '}
                {keptYears > 0
                  ? `Its office sees your name on them for ${formatCount(keptYears, 'year')}.`
                  : 'Your name is taken off them.'}
              </Text>
            ))}
            <Text>Your posts and comments stay, without their images, and read “Former member”.</Text>
          </Card>
        </Section>
      )}
    </>
  );
}

function DeletionForm({ email }: Preview) {
  const form = useForm(privacy.deleteAccount, {
    initial: {},
    keepDraft: false,
    refreshes: [],
    done: 'Your account is deleted.',
    onDone: () => endSession({ leftOnPurpose: true }),
  });
  return (
    <Card>
      <ConfirmedForm form={form} submitLabel="Delete my account for good" submitKind="solidDanger">
        <Field
          label="E-mail address"
          kind="email"
          autoComplete="off"
          hint={`Type ${email} to confirm.`}
          {...form.field('email')}
        />
      </ConfirmedForm>
    </Card>
  );
}
