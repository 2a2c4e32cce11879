import { valueInWords, type FormattedField } from '@rollbook/contract/fields';
import { profiles, type OwnProfile } from '@rollbook/contract/profiles';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRead, useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import {
  Card,
  Column,
  Columns,
  formatDay,
  ListRow,
  QueryView,
  RowsCard,
  Section,
  Skeleton,
  Switch,
  Text,
} from '@/ui';
import { VisibilityKey, VisibilityToggle } from './visibility-toggle';

/** For My Page. A toggle moves only once the server has it, so that nothing looks hidden while it is not. */
export function ProfilePanel() {
  return (
    <QueryView query={useRead(profiles.mine, {})} skeleton={<Skeleton blocks={[200]} />}>
      {(profile) => (
        <>
          <Fields profile={profile} />
          {profile.can.beListed && <Listing profile={profile} />}
        </>
      )}
    </QueryView>
  );
}

function Fields({ profile }: { profile: OwnProfile }) {
  const { path } = useCommunity();
  const filled = profile.fields.filter(({ id }) => Object.hasOwn(profile.values, id));
  return (
    <Section title={profile.isOrganization ? 'Organization profile' : 'Profile'}>
      <RowsCard>
        <ListRow
          icon={Pencil}
          title="Edit profile"
          subtitle={filled.length === 0 ? 'Say what you do and where, so that others can find you.' : null}
          href={path('me', 'profile')}
        />
        <ListRow icon={Eye} title="See it as others do" href={path('me', 'preview')} />
        {filled.map((field) => (
          <FieldRow key={field.id} field={field} profile={profile} />
        ))}
      </RowsCard>
      {filled.length > 0 && <VisibilityKey />}
    </Section>
  );
}

function FieldRow({ field, profile }: { field: FormattedField; profile: OwnProfile }) {
  const { run, disabledBecause } = useWrite(profiles.update);
  return (
    <Column paddingX={16} paddingY={12}>
      <Columns minWidth={280} gap={8}>
        <Column gap={4}>
          <Text variant="caption">{field.label}</Text>
          <Text numberOfLines={3}>{valueInWords(field, profile.values, formatDay)}</Text>
        </Column>
        <VisibilityToggle
          label={field.label}
          value={profile.visibility[field.id]}
          disabled={Boolean(disabledBecause)}
          onChange={(chosen) => run({ visibility: { [field.id]: chosen } })}
        />
      </Columns>
    </Column>
  );
}

function Listing({ profile }: { profile: OwnProfile }) {
  const { run } = useWrite(profiles.update);
  return (
    <Section title="Being found">
      <Card gap={4} paddingY={8}>
        <Switch
          label="List me in the directory"
          hint="Either way, your name on what you post leads to your page."
          value={profile.listed}
          onChange={(listed) => run({ listed })}
        />
        {profile.can.beOnPublicPage && (
          <Switch
            label="Show me on the public page"
            hint="Anyone on the internet can then see your name, photo, category, chapter, role and public fields."
            value={profile.onPublicPage}
            onChange={(onPublicPage) => run({ onPublicPage })}
          />
        )}
      </Card>
    </Section>
  );
}
