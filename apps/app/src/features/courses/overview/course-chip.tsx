import { teaching } from '@rollbook/contract/teaching';
import { useRead } from '@/platform/api';
import { FilterChip, namedOptions } from '@/ui';

export function CourseChip(control: {
  value: string | undefined;
  onChange: (courseId: string | undefined) => void;
}) {
  return (
    <FilterChip
      label="Course"
      options={namedOptions(useRead(teaching.titles, {}).data?.items)}
      {...control}
    />
  );
}
