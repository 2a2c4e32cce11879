import type { Writing } from '@rollbook/contract/comments';
import { MENTION } from '@rollbook/contract/mentions';
import { Fragment, type ReactNode } from 'react';
import { describePerson, ROLES } from '@/features/members/words';
import { useCommunity } from '@/platform/community';
import { Avatar, Column, dotted, formatWhen, Row, Text, TextLink, Touchable, withLinks } from '@/ui';

interface AuthorLineProps extends Pick<Writing, 'author' | 'createdAt' | 'edited'> {
  place?: string;
  menu?: ReactNode;
}

export function AuthorLine({ author, createdAt, edited, place, menu }: AuthorLineProps) {
  const { path } = useCommunity();
  const standing = dotted(author.role !== 'member' && ROLES[author.role].label, describePerson(author));
  return (
    <Row align="flex-start" justify="space-between">
      <Touchable solid href={path('directory', author.id)} style={{ flexShrink: 1 }}>
        <Row gap={12} align="flex-start">
          <Avatar name={author.name} picture={author.photo} />
          <Column style={{ flexShrink: 1 }}>
            <Text variant="small" weight="semibold" numberOfLines={1}>
              {author.name}
            </Text>
            {[standing, dotted(formatWhen(createdAt), place, edited && 'edited')]
              .filter(Boolean)
              .map((line) => (
                <Text key={line} variant="tiny" color="muted" numberOfLines={1}>
                  {line}
                </Text>
              ))}
          </Column>
        </Row>
      </Touchable>
      {menu}
    </Row>
  );
}

export function WrittenText({
  text,
  mentions,
  lines,
}: Pick<Writing, 'text' | 'mentions'> & { lines?: number }) {
  const { path } = useCommunity();
  if (!text) return null;
  return (
    <Text selectable align="auto" numberOfLines={lines}>
      {text
        .split(MENTION)
        .map((part, index) =>
          index % 2 === 0 ? (
            <Fragment key={index}>{withLinks(part)}</Fragment>
          ) : (
            <TextLink
              key={index}
              href={path('directory', part)}
            >{`@${mentions.find(({ id }) => id === part)?.name ?? 'someone'}`}</TextLink>
          ),
        )}
    </Text>
  );
}
