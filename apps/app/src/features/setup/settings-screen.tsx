import { communities, type CommunitySettings } from '@rollbook/contract/communities';
import type { Picture } from '@rollbook/contract/files';
import { LIMITS } from '@rollbook/contract/limits';
import { Section as SectionName, SECTIONS } from '@rollbook/contract/sections';
import { setup } from '@rollbook/contract/setup';
import { useState } from 'react';
import { ReachBanner } from '@/features/communities/reach-banner';
import { DownloadPanel } from '@/features/imports/download-panel';
import { ChannelsPanel } from '@/features/notifications/channels-panel';
import { RetentionPanel } from '@/features/privacy/retention-panel';
import { PublicPagePanel } from '@/features/profiles/public-page-panel';
import { useForm, useRead, useWrite, type PickedFile } from '@/platform/api';
import { useBackTo, useCommunity } from '@/platform/community';
import {
  Card,
  Column,
  CopyLink,
  Field,
  Form,
  IntegerField,
  QueryView,
  Screen,
  Section,
  Skeleton,
  Switch,
  Text,
  toggled,
} from '@/ui';
import { ColorWithPreview, LogoField, PlaceFields } from './community-fields';

export function SettingsScreen() {
  const { community, can } = useCommunity();
  const { logo, ...settings } = community;
  return (
    <Screen title="Settings" back={useBackTo('admin')}>
      <QueryView query={useRead(setup.progress, {})} skeleton={<Skeleton blocks={[120]} />}>
        {({ joinUrl, reach }) => (
          <Section title="Join link">
            <Card gap={12}>
              <Text variant="small" color="muted">
                Put it on your website. Anyone who opens it can apply.
              </Text>
              <CopyLink url={joinUrl} />
              <ReachBanner reach={reach} />
            </Card>
          </Section>
        )}
      </QueryView>
      {can(communities.update) && (
        <>
          <SettingsForm settings={settings} logo={logo} />
          <ChannelsPanel />
          <PublicPagePanel />
          <RetentionPanel />
          <DownloadPanel />
        </>
      )}
    </Screen>
  );
}

function SettingsForm({ settings, logo }: { settings: CommunitySettings; logo: Picture | null }) {
  const form = useForm(communities.update, { initial: settings, done: 'The settings are saved.' });
  const { least, most } = LIMITS.staffFileMegabytes;
  const { value: off = [], onChange: setOff } = form.field('sectionsOff');
  return (
    <Form form={form} submitLabel="Save settings">
      <Column gap={24}>
        <Section title="The association">
          <Card>
            <Field label="Name" {...form.field('name')} />
            <Field
              label="About"
              kind="multiline"
              optional
              hint="Shown on the join page and in the search."
              {...form.field('about')}
            />
            <PlaceFields form={form} />
            <Switch
              label="Listed in the search"
              hint="People can find it under Join a community. The join link works either way."
              {...form.field('listed')}
            />
          </Card>
        </Section>
        <Section title="Look">
          <Card>
            <SavedLogo />
            <ColorWithPreview form={form} logo={logo} />
          </Card>
        </Section>
        <Section title="Files">
          <Card>
            <IntegerField
              label="Largest library or course file, in MB"
              hint={`From ${least} to ${most}. Images, and what members upload, stay at ${least} MB.`}
              {...form.field('staffFileMegabytes')}
            />
          </Card>
        </Section>
        <Section title="Sections">
          <Card gap={4}>
            <Text variant="small" color="muted">
              A section that is off is closed to everyone. Nothing in it is deleted.
            </Text>
            {SectionName.options.map((section) => (
              <Switch
                key={section}
                label={SECTIONS[section].name}
                hint={SECTIONS[section].description}
                value={!off.includes(section)}
                onChange={() => setOff(toggled(off, section))}
              />
            ))}
          </Card>
        </Section>
      </Column>
    </Form>
  );
}

/** Saved as soon as it is chosen. */
function SavedLogo() {
  const [error, setError] = useState<Error>();
  const { run: upload, ...uploading } = useWrite(communities.setLogo, {
    done: 'The logo is saved.',
    onError: setError,
  });
  const { run: remove } = useWrite(communities.removeLogo, {
    done: 'The logo is removed.',
    onError: setError,
  });

  function change(file: PickedFile | null) {
    setError(undefined);
    if (file) upload({ file });
    else remove({});
  }
  return (
    <LogoField logo={useCommunity().community.logo} error={error?.message} {...uploading} onChange={change} />
  );
}
