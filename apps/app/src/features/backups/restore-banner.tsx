import { backups } from '@rollbook/contract/backups';
import type { Output } from '@rollbook/contract/operation';
import { useForm } from '@/platform/api';
import { Banner, Column, Columns, Form, formatInstant, IntegerField, SheetButton, Text } from '@/ui';

type Restore = NonNullable<Output<typeof backups.status>['restore']>;

export function RestoreBanner(restore: Restore) {
  return (
    <Banner
      tone="warn"
      title="Nothing is sent or billed"
      text={`This server was restored from the backup of ${formatInstant(restore.takenAt)}. Mail, pushes, messages, payments and background work wait until you confirm it.`}
    >
      <SheetButton kind="primary" label="Confirm the restore">
        {(close) => <ConfirmForm {...restore} close={close} />}
      </SheetButton>
    </Banner>
  );
}

function ConfirmForm({ takenAt, communities, close }: Restore & { close: () => void }) {
  const form = useForm(backups.confirmRestore, {
    initial: { communities },
    keepDraft: false,
    done: 'The server sends and bills again.',
    onDone: close,
  });
  return (
    <Form form={form} submitLabel="Start sending and billing">
      <Text color="muted">
        Make sure that the old server is off. If it issued bills or credit notes after{' '}
        {formatInstant(takenAt)}, raise these numbers past them, so that none is used twice.
      </Text>
      {communities.map(({ slug, name }, at) => (
        <Column key={slug} gap={8} role="group" aria-label={name}>
          <Text weight="semibold">{name}</Text>
          <Columns>
            <IntegerField label="Next bill number" {...form.field(`communities.${at}.nextBill`)} />
            <IntegerField
              label="Next credit note number"
              {...form.field(`communities.${at}.nextCreditNote`)}
            />
          </Columns>
        </Column>
      ))}
    </Form>
  );
}
