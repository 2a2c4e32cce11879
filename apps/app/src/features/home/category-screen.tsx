import { applications } from '@rollbook/contract/applications';
import { categories } from '@rollbook/contract/categories';
import { members } from '@rollbook/contract/members';
import type { Named } from '@rollbook/contract/schemas';
import { useLocalSearchParams } from 'expo-router';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { FormDesigner } from '@/features/applications/design/form-designer';
import { PlanPanel } from '@/features/dues/plan-panel';
import { EditCategoryForm } from '@/features/members/category-form';
import { MergeCategoryButton } from '@/features/members/set-up/merge-category-button';
import { refresh, useRead, useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import {
  Banner,
  Button,
  ConfirmButton,
  dotted,
  goBack,
  ListRow,
  NoAccess,
  QueryView,
  Row,
  RowsCard,
  Screen,
  SheetButton,
  Skeleton,
} from '@/ui';

export function CategoryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { path, can } = useCommunity();
  const query = useRead(members.categories, {});
  const category = query.data?.items.find((item) => item.id === id);
  return (
    <Screen title="Category" back={path('admin', 'categories')} onRefresh={refresh}>
      <QueryView query={query} skeleton={<Skeleton blocks={[72, 72, 200]} />}>
        {() =>
          category && can(categories.update) ? (
            <>
              <RowsCard>
                <ListRow
                  icon={Tag}
                  title={category.name}
                  subtitle={dotted(category.forOrganizations && 'For organizations', category.description)}
                  actions={
                    <SheetButton kind="quiet" label="Edit" title="Name and description">
                      {(close) => <EditCategoryForm category={category} close={close} />}
                    </SheetButton>
                  }
                />
              </RowsCard>
              <PlanPanel categoryId={id} />
              {can(applications.saveForm) && <FormDesigner categoryId={id} />}
              <DeleteCategory {...category} />
            </>
          ) : (
            <NoAccess />
          )
        }
      </QueryView>
    </Screen>
  );
}

function DeleteCategory({ id, name }: Named) {
  const { path, can } = useCommunity();
  const [refusal, setRefusal] = useState<string>();
  // This screen is left before anything is fetched again, so that it never shows the gap.
  function leave() {
    goBack(path('admin', 'categories'));
    return refresh();
  }
  const { run: remove, ...removing } = useWrite(categories.remove, {
    done: `${name} is deleted.`,
    refreshes: [],
    onDone: leave,
    onError: ({ message }) => setRefusal(message),
  });
  const { run: save, ...saving } = useWrite(applications.saveForm, {
    done: `${name} is closed to applications.`,
    onDone: () => setRefusal(undefined),
  });

  if (refusal) {
    return (
      <Banner
        tone="warn"
        title={refusal}
        text="You can merge it into another, or close it so that nobody new joins it."
      >
        <MergeCategoryButton category={{ id, name }} onStarted={leave} />
        {can(applications.saveForm) && (
          <Button
            label="Close to applications"
            {...saving}
            onPress={() => save({ categoryId: id, open: false })}
          />
        )}
      </Banner>
    );
  }
  return (
    <Row>
      <ConfirmButton
        kind="danger"
        label="Delete category"
        question={{
          title: `Delete ${name}?`,
          text: 'Its form and its term go with it. Anyone with a draft for it is asked to choose another category.',
        }}
        {...removing}
        onPress={() => remove({ id })}
      />
    </Row>
  );
}
