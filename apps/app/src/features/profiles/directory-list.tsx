import { directory, type DirectoryEntry, type DirectoryFilter } from '@rollbook/contract/profiles';
import BookUser from 'lucide-react-native/icons/book-user';
import type { ComponentProps } from 'react';
import { describePerson } from '@/features/members/words';
import { useList, useRead } from '@/platform/api';
import {
  Button,
  EmptyState,
  FilterChip,
  ListRow,
  namedOptions,
  PagedList,
  SearchField,
  Text,
  Toolbar,
} from '@/ui';

const NO_FILTER = { q: undefined, chapterId: undefined, categoryId: undefined, choices: undefined };

interface Filtering {
  filter: DirectoryFilter;
  setFilter: (changes: DirectoryFilter) => void;
}

interface DirectoryListProps extends Filtering {
  operation: typeof directory.list | typeof directory.publicList;
  /** What a person's row does. */
  rowOf: (person: DirectoryEntry) => Partial<ComponentProps<typeof ListRow>>;
}

/** The search, the filters and the people. It fills a `Screen` that has `fill`. */
export function DirectoryList({ operation, rowOf, filter, setFilter }: DirectoryListProps) {
  const list = useList(operation, filter);
  const empty = Object.values(filter).some(Boolean) ? (
    <EmptyState icon={BookUser} title="Nobody matches" text="Try fewer words, or remove a filter.">
      <Button label="Show everyone" onPress={() => setFilter(NO_FILTER)} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={BookUser}
      title="Nobody is listed yet"
      text="Members choose on My Page whether to be here."
    />
  );
  return (
    <>
      {list.problem?.kind !== 'no access' && (
        <Toolbar
          search={
            <SearchField
              label="Search by name, work or place"
              value={filter.q}
              onChange={(q) => setFilter({ q })}
            />
          }
        >
          <Filters filter={filter} setFilter={setFilter} />
        </Toolbar>
      )}
      <PagedList
        list={list}
        empty={empty}
        renderItem={(person) => (
          <ListRow person={person} subtitle={person.summary} {...rowOf(person)}>
            <Text variant="tiny" color="muted" numberOfLines={1}>
              {describePerson(person)}
            </Text>
          </ListRow>
        )}
      />
    </>
  );
}

function Filters({ filter, setFilter }: Filtering) {
  const { chapters = [], categories = [], fields = [] } = useRead(directory.filters, {}).data ?? {};
  const choices = [filter.choices ?? []].flat();
  return (
    <>
      {chapters.length > 0 && (
        <FilterChip
          label="Chapter"
          options={namedOptions(chapters)}
          value={filter.chapterId}
          onChange={(chapterId) => setFilter({ chapterId })}
        />
      )}
      {categories.length > 1 && (
        <FilterChip
          label="Category"
          options={namedOptions(categories)}
          value={filter.categoryId}
          onChange={(categoryId) => setFilter({ categoryId })}
        />
      )}
      {fields.map(({ id, label, options }) => {
        const chosen = choices.find((choice) => choice.startsWith(`${id}:`));
        const others = choices.filter((choice) => choice !== chosen);
        return (
          <FilterChip
            key={id}
            label={label}
            options={options.map((option) => ({ value: `${id}:${option}`, label: option }))}
            value={chosen}
            onChange={(choice) => setFilter({ choices: choice ? [...others, choice] : others })}
          />
        );
      })}
    </>
  );
}
