import { applications } from '@rollbook/contract/applications';
import { categories } from '@rollbook/contract/categories';
import { dues } from '@rollbook/contract/dues';
import { members } from '@rollbook/contract/members';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { describePeriod } from '@/features/dues/words';
import { BulkProgress } from '@/features/members/bulk/bulk-progress';
import { NewCategoryForm } from '@/features/members/category-form';
import { refresh, useRead } from '@/platform/api';
import { useBackTo, useCommunity } from '@/platform/community';
import {
  dotted,
  EmptyState,
  formatCount,
  ListRow,
  NoAccess,
  QueryView,
  RowsCard,
  Screen,
  SheetButton,
  StatusPill,
  Text,
} from '@/ui';

export function CategoriesScreen() {
  const mayDesign = useCommunity().can(categories.create);
  const query = useRead(members.categories, {});
  return (
    <Screen
      title="Categories"
      back={useBackTo('admin')}
      onRefresh={refresh}
      actions={
        mayDesign && (
          <SheetButton kind="primary" icon={Plus} label="New category">
            {(close) => <NewCategoryForm close={close} />}
          </SheetButton>
        )
      }
    >
      <BulkProgress />
      {mayDesign ? (
        <QueryView
          query={query}
          empty={
            <EmptyState icon={Tags} title="No categories yet" text="Add one, and people can apply for it." />
          }
        >
          {({ items }) => (
            <RowsCard>
              {items.map((category) => (
                <CategoryRow key={category.id} {...category} />
              ))}
            </RowsCard>
          )}
        </QueryView>
      ) : (
        <NoAccess />
      )}
    </Screen>
  );
}

function CategoryRow({ id, name, description }: { id: string; name: string; description: string }) {
  const { path, can, money } = useCommunity();
  const isOwn = ({ categoryId }: { categoryId: string }) => categoryId === id;
  const plan = useRead(dues.plans, {}).data?.items.find(isOwn);
  const form = useRead(applications.forms, {}, { enabled: can(applications.forms) }).data?.items.find(isOwn);
  return (
    <ListRow
      href={path('admin', 'categories', id)}
      title={name}
      subtitle={description}
      trailing={form?.open === false && <StatusPill label="Closed" tone="neutral" />}
    >
      <Text variant="small" color="muted">
        {dotted(
          plan?.price ? money(plan.price) : null,
          plan && describePeriod(plan.period),
          form && formatCount(form.steps.length, 'approval step'),
        )}
      </Text>
    </ListRow>
  );
}
