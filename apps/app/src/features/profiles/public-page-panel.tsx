import { directory } from '@rollbook/contract/profiles';
import { useRead, useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { Card, CopyLink, QueryView, Section, Skeleton, Switch } from '@/ui';

export function PublicPagePanel() {
  const enabled = useCommunity().can(directory.settings);
  const query = useRead(directory.settings, {}, { enabled });
  const { run: save } = useWrite(directory.saveSettings);
  if (!enabled) return null;
  return (
    <Section title="Find a member">
      <Card gap={8}>
        <QueryView query={query} skeleton={<Skeleton blocks={[64]} />}>
          {({ hasPublicPage, url }) => (
            <>
              <Switch
                label="Public directory"
                hint="Visitors need no sign-in. It shows only members who agree on My Page, and only their public fields."
                value={hasPublicPage}
                onChange={(isOn) => save({ hasPublicPage: isOn })}
              />
              {hasPublicPage && <CopyLink url={url} />}
            </>
          )}
        </QueryView>
      </Card>
    </Section>
  );
}
