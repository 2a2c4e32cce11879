import { communityPath } from '@rollbook/contract/links';
import { operator } from '@rollbook/contract/setup';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { BackupsPanel } from '@/features/backups/backups-panel';
import { CommunityRow } from '@/features/communities/community-row';
import { ReachBanner } from '@/features/communities/reach-banner';
import { FailedJobsPanel } from '@/features/jobs/failed-jobs-panel';
import { refresh, useForm, useList, useRead, type PickedFile } from '@/platform/api';
import {
  dotted,
  Form,
  QueryView,
  RowsCard,
  Screen,
  Section,
  SheetButton,
  ShowMore,
  Skeleton,
  Text,
} from '@/ui';
import { MailPanel } from './mail-panel';
import { NEW_COMMUNITY, NewCommunityFields, openNewCommunity } from './new-community';

export function ServerScreen() {
  const server = useRead(operator.server, {}, { save: false });
  return (
    <Screen title="Server" subtitle={server.data?.publicUrl} back="/account" onRefresh={refresh}>
      <QueryView query={server} skeleton={<Skeleton blocks={[80, 240]} />}>
        {(data) => (
          <>
            <ReachBanner reach={data.reach} />
            <BackupsPanel />
            <MailPanel {...data} />
            <Communities />
            <FailedJobsPanel />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function Communities() {
  const list = useList(operator.communities, {});
  return (
    <Section
      title="Communities"
      action={
        <SheetButton kind="quiet" icon={Plus} label="Add a community">
          {(close) => <AddCommunityForm close={close} />}
        </SheetButton>
      }
    >
      <QueryView query={list} skeleton={<Skeleton rows={1} />}>
        {(items) => (
          <RowsCard>
            {items.map((community) => (
              <CommunityRow
                key={community.id}
                community={community}
                subtitle={dotted(community.slug, !community.listed && 'Not listed')}
                href={communityPath(community.slug)}
              />
            ))}
          </RowsCard>
        )}
      </QueryView>
      <ShowMore list={list} />
    </Section>
  );
}

function AddCommunityForm({ close }: { close: () => void }) {
  const [logo, setLogo] = useState<PickedFile | null>(null);
  const form = useForm(operator.addCommunity, {
    initial: NEW_COMMUNITY,
    onDone: ({ slug }) => openNewCommunity(slug, logo).then(close),
  });
  return (
    <Form form={form} submitLabel="Create community">
      <Text color="muted">
        You become its first owner. To hand it over, invite another owner from its Team page.
      </Text>
      <NewCommunityFields form={form} logo={logo} onLogo={setLogo} />
    </Form>
  );
}
