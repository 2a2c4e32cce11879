import { credits, type Claim } from '@rollbook/contract/credits';
import { DOCUMENTS } from '@rollbook/contract/files';
import type { Named } from '@rollbook/contract/schemas';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { refresh, useForm, useList, useRead, useWrite, type PickedFile } from '@/platform/api';
import { useBackTo, useCommunity } from '@/platform/community';
import { pickFile } from '@/platform/device/pick-file';
import {
  Columns,
  ConfirmButton,
  DateField,
  DecimalField,
  dotted,
  Field,
  FilePicker,
  Form,
  formatCount,
  ListRow,
  namedOptions,
  RowsCard,
  Screen,
  Section,
  Select,
  SheetButton,
  ShowMore,
  StatusPill,
  Text,
} from '@/ui';
import { ProgressCard, Transcript } from './credit-parts';
import { CLAIM_STATUSES } from './words';

export function CreditsScreen() {
  const kinds = useRead(credits.scheme, {}).data?.kinds ?? [];
  const claims = useList(credits.myClaims, {});
  const mayClaim = useCommunity().can(credits.claim) && kinds.length > 0;
  return (
    <Screen
      title="Credits"
      back={useBackTo('home')}
      onRefresh={refresh}
      actions={
        mayClaim && (
          <SheetButton kind="primary" icon={Plus} label="Claim outside learning">
            {(close) => <ClaimForm kinds={kinds} close={close} />}
          </SheetButton>
        )
      }
    >
      <ProgressCard />
      {claims.data?.length ? (
        <Section title="My claims">
          <RowsCard>
            {claims.data.map((claim) => (
              <OwnClaim key={claim.id} {...claim} />
            ))}
          </RowsCard>
          <ShowMore list={claims} />
        </Section>
      ) : null}
      <Transcript limit={40} />
    </Screen>
  );
}

function OwnClaim({ id, title, kind, hours, status, reason }: Claim) {
  const { run, ...state } = useWrite(credits.withdrawClaim);
  return (
    <ListRow
      title={title}
      subtitle={dotted(formatCount(hours, 'hour'), kind)}
      trailing={<StatusPill {...CLAIM_STATUSES[status]} />}
      actions={
        <ConfirmButton
          kind="quiet"
          label="Remove"
          question={{ title: 'Remove this claim?', text: 'Its proof is deleted too.' }}
          {...state}
          onPress={() => run({ id })}
        />
      }
    >
      {reason ? <Text variant="small">{reason}</Text> : null}
    </ListRow>
  );
}

function ClaimForm({ kinds, close }: { kinds: Named[]; close: () => void }) {
  const [file, setFile] = useState<PickedFile>();
  const form = useForm(credits.claim, {
    initial: { kindId: kinds[0]?.id },
    file,
    done: 'Your claim is sent for review.',
    onDone: close,
  });
  return (
    <Form
      form={file ? form : { ...form, disabledBecause: 'Choose a proof first.' }}
      submitLabel="Send the claim"
    >
      <Field label="What you did" hint="Such as the title of the seminar." {...form.field('title')} />
      <Field label="Who ran it" {...form.field('provider')} />
      <Columns minWidth={150}>
        <DateField label="Day" {...form.field('earnedOn')} />
        <DecimalField label="Length" unit="hours" {...form.field('hours')} />
      </Columns>
      {kinds.length > 1 && <Select label="Kind" options={namedOptions(kinds)} {...form.field('kindId')} />}
      <FilePicker
        label="Proof"
        hint={`A certificate or a receipt, as ${DOCUMENTS.words}.`}
        file={file && { name: file.name, sizeBytes: file.content.size }}
        onPick={() => pickFile(DOCUMENTS, setFile)}
        onRemove={() => setFile(undefined)}
      />
    </Form>
  );
}
