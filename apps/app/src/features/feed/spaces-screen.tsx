import { EVERYONE } from '@rollbook/contract/audience';
import { feed, type Space } from '@rollbook/contract/feed';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { AudienceField, useAudienceWords } from '@/features/members/audience-field';
import { useForm, useRead } from '@/platform/api';
import { useBackTo, useCommunity } from '@/platform/community';
import { ConfirmWrite } from '@/platform/confirm-write';
import {
  dotted,
  EmptyState,
  Field,
  Form,
  ListRow,
  Menu,
  MenuButton,
  QueryView,
  RowsCard,
  Screen,
  SheetButton,
  Switch,
} from '@/ui';

export function SpacesScreen() {
  const { path } = useCommunity();
  const inWords = useAudienceWords();
  const row = (space: Space) => (
    <ListRow
      key={space.id}
      icon={MessagesSquare}
      title={space.name}
      subtitle={dotted(inWords(space.audience), space.staffPostsOnly && 'Only staff post')}
      href={`${path('feed')}?spaceId=${space.id}`}
      actions={
        <MenuButton label={`Options for ${space.name}`}>
          {(close) => <SpaceMenu space={space} close={close} />}
        </MenuButton>
      }
    />
  );
  return (
    <Screen
      title="Spaces"
      subtitle="Each member's feed gathers the posts of the spaces that are for them."
      back={useBackTo('admin')}
      actions={
        <SheetButton kind="primary" label="New space" icon={Plus}>
          {(close) => <SpaceForm close={close} />}
        </SheetButton>
      }
    >
      <QueryView query={useRead(feed.spaces, {})}>
        {({ items }) =>
          items.length > 0 ? (
            <RowsCard>{items.map(row)}</RowsCard>
          ) : (
            <EmptyState
              icon={MessagesSquare}
              title="No spaces yet"
              text="Create one, and members can begin to post."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function SpaceMenu({ space, close }: { space: Space; close: () => void }) {
  const confirm = () => (
    <ConfirmWrite
      operation={feed.deleteSpace}
      args={{ id: space.id, withPosts: 'true' }}
      text={`Every post and comment in ${space.name} is deleted for good. To keep them, edit the space so that only staff post.`}
      label="Delete"
      done={`${space.name} is deleted.`}
      close={close}
    />
  );
  const items = [
    { label: 'Edit space', icon: Pencil, opens: () => <SpaceForm space={space} close={close} /> },
    { label: 'Delete space', icon: Trash, opens: confirm },
  ];
  return <Menu title={space.name} items={items} onClose={close} />;
}

function SpaceForm({ space, close }: { space?: Space; close: () => void }) {
  const form = useForm(space ? feed.updateSpace : feed.createSpace, {
    initial: space ?? { audience: EVERYONE },
    onDone: close,
  });
  return (
    <Form form={form} submitLabel={space ? 'Save' : 'Create space'}>
      <Field label="Name" autoFocus {...form.field('name')} />
      <Field label="Description" optional {...form.field('description')} />
      <Switch
        label="Only staff post"
        hint="Members can still react, vote and comment."
        {...form.field('staffPostsOnly')}
      />
      <AudienceField {...form.field('audience')} />
    </Form>
  );
}
