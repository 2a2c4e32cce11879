import type { Audience } from '@rollbook/contract/audience';
import { members } from '@rollbook/contract/members';
import type { Named } from '@rollbook/contract/schemas';
import { useState } from 'react';
import { useRead } from '@/platform/api';
import { CheckboxGroup, dotted, namedOptions, Switch } from '@/ui';

const isLimited = ({ chapterIds, categoryIds }: Audience) => chapterIds.length + categoryIds.length > 0;

function useGroups() {
  return {
    chapters: useRead(members.chapters, {}).data?.items ?? [],
    categories: useRead(members.categories, {}).data?.items ?? [],
  };
}

export function AudienceField({
  value,
  onChange,
}: {
  value: Audience | undefined;
  onChange: (audience: Audience) => void;
}) {
  const { chapterIds = [], categoryIds = [] } = value ?? {};
  const [isChoosing, setChoosing] = useState(isLimited({ chapterIds, categoryIds }));
  const { chapters, categories } = useGroups();

  function setForEveryone(isForEveryone: boolean) {
    setChoosing(!isForEveryone);
    onChange({ chapterIds: [], categoryIds: [] });
  }

  return (
    <>
      <Switch label="For every member" value={!isChoosing} onChange={setForEveryone} />
      {isChoosing && chapters.length > 0 && (
        <CheckboxGroup
          label="Chapters"
          hint="With none ticked, any chapter."
          options={namedOptions(chapters)}
          value={chapterIds}
          onChange={(ids) => onChange({ categoryIds, chapterIds: ids })}
        />
      )}
      {isChoosing && (
        <CheckboxGroup
          label="Categories"
          hint="With none ticked, any category."
          options={namedOptions(categories)}
          value={categoryIds}
          onChange={(ids) => onChange({ chapterIds, categoryIds: ids })}
        />
      )}
    </>
  );
}

export function useAudienceWords() {
  const { chapters, categories } = useGroups();
  const names = (ids: string[], known: Named[]) =>
    ids.map((id) => known.find((group) => group.id === id)?.name ?? '…').join(', ');
  return (audience: Audience) =>
    dotted(names(audience.chapterIds, chapters), names(audience.categoryIds, categories)) || 'Every member';
}
