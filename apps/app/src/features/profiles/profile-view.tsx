import { valueInWords } from '@rollbook/contract/fields';
import type { Profile } from '@rollbook/contract/profiles';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { describePerson, ROLES } from '@/features/members/words';
import {
  Avatar,
  Card,
  Column,
  Details,
  formatDay,
  formatWebsite,
  InkCard,
  ListRow,
  Row,
  RowsCard,
  StatusPill,
  Text,
  toast,
} from '@/ui';

const LINKS = {
  url: { icon: Globe, addressOf: (url: string) => url },
  email: { icon: Mail, addressOf: (email: string) => `mailto:${email}` },
  phone: { icon: Phone, addressOf: (phone: string) => `tel:${phone.replace(/\(0\)|[a-z].*|[^\d+]/gi, '')}` },
};

const linkOf = ({ format }: Profile['fields'][number]) =>
  format && format !== 'name' ? LINKS[format] : undefined;

const follow = (address: string) =>
  void Linking.openURL(address).catch(() => toast('This device has no app that opens it.', 'bad'));

/** A person's page, as the server presented it to this viewer. `children` stand under the name's card. */
export function ProfileView({ profile, children }: { profile: Profile; children?: ReactNode }) {
  const shown = profile.fields.map((field) => ({
    ...field,
    link: linkOf(field),
    value: valueInWords(field, profile.values, formatDay),
  }));
  const headline = shown.find(({ id }) => id === 'headline');
  const details = shown.filter((field) => field !== headline && !field.link);
  const links = shown.flatMap(({ id, label, value, link }) =>
    link ? (
      <ListRow
        key={id}
        icon={link.icon}
        title={formatWebsite(value)}
        subtitle={label}
        onPress={() => follow(link.addressOf(value))}
      />
    ) : (
      []
    ),
  );
  return (
    <Column gap={16}>
      <InkCard>
        <Row gap={16}>
          <Avatar name={profile.name} picture={profile.photo} size={96} />
          <Column grow gap={4}>
            <Text variant="heading" level={2}>
              {profile.name}
            </Text>
            <Row wrap gap={8}>
              {profile.isOrganization && <StatusPill label="Organization" tone="neutral" />}
              {profile.role !== 'member' && <StatusPill {...ROLES[profile.role]} tone="neutral" />}
              <Text variant="small" color="muted">
                {describePerson(profile)}
              </Text>
            </Row>
          </Column>
        </Row>
        {headline && <Text selectable>{headline.value}</Text>}
      </InkCard>
      {children}
      {details.length > 0 && (
        <Card>
          <Details items={details.map((field) => ({ ...field, fullWidth: field.kind === 'longText' }))} />
        </Card>
      )}
      {links.length > 0 && <RowsCard>{links}</RowsCard>}
      {shown.length === 0 && (
        <Text color="muted" align="center">
          Nothing more is shared here.
        </Text>
      )}
    </Column>
  );
}
