import { Link } from 'expo-router';
import type { ReactNode } from 'react';
import { Text } from '../basics/text';

/** Only these two schemes become links. Punctuation that ends a sentence is not part of one. */
const WEB_ADDRESS = /(https?:\/\/(?:[^\s<>()]|\([^\s<>()]*\))*(?:[^\s<>().,;:!?'"]|\([^\s<>()]*\)))/;

export function TextLink({ href, children }: { href: string; children: string }) {
  const isOutside = !href.startsWith('/');
  return (
    <Link
      href={href}
      target={isOutside ? '_blank' : undefined}
      rel={isOutside ? 'noreferrer nofollow' : undefined}
    >
      <Text color="accent" weight="medium" style={{ textDecorationLine: 'underline' }}>
        {children}
      </Text>
    </Link>
  );
}

/** For inside a `Text`: what someone typed, with its web addresses tappable. */
export const withLinks = (text: string): ReactNode[] =>
  text.split(WEB_ADDRESS).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <TextLink key={index} href={part}>
        {part}
      </TextLink>
    ),
  );
