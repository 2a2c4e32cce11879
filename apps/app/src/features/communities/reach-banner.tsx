import type { Reach } from '@rollbook/contract/setup';
import { Banner, Card, Section, SheetButton, Text } from '@/ui';

const LIMITS = {
  'this computer': {
    title: 'Links work only on this computer',
    text: 'You can try everything here. Other people and phones need an HTTPS address.',
  },
  http: {
    title: 'This server has no HTTPS address',
    text: 'Passwords travel unencrypted, and browsers keep the camera off.',
  },
};

const WAYS = [
  {
    title: 'To try it today',
    text: 'A tunnel gives this computer a temporary public address. Install cloudflared, run this, and note the address it prints.',
    command: 'cloudflared tunnel --url http://127.0.0.1:3000',
  },
  {
    title: 'Or for good',
    text: 'Point a name of yours at the server, and put a proxy such as Caddy in front. It gets the certificate by itself.',
    command: 'caddy reverse-proxy --from members.example.org --to 127.0.0.1:3000',
  },
  {
    title: 'Then tell Rollbook',
    text: 'Put the address in a file named .env in the folder that you start Rollbook from, and start it again.',
    command: 'PUBLIC_URL=https://members.example.org\nTRUST_PROXY=127.0.0.1',
  },
];

export function ReachBanner({ reach }: { reach: Reach }) {
  if (reach === 'https') return null;
  return (
    <Banner tone="warn" {...LIMITS[reach]}>
      <SheetButton label="Reach it from a phone">
        {() => (
          <>
            <Text>
              A phone's browser allows the camera only over HTTPS. If you set PORT, use it in place of 3000.
            </Text>
            {WAYS.map(({ title, text, command }) => (
              <Section key={title} title={title}>
                <Text variant="small">{text}</Text>
                <Card background="sunken" padding={12} tabIndex={0}>
                  <Text selectable variant="small" weight="mono">
                    {command}
                  </Text>
                </Card>
              </Section>
            ))}
          </>
        )}
      </SheetButton>
    </Banner>
  );
}
