import { activities } from '@rollbook/contract/activities';
import { courseTopic } from '@rollbook/contract/courses';
import { memberTopics } from '@rollbook/contract/members';
import { useLive } from '@/platform/api';
import { useCommunity } from '@/platform/community';

export function useLiveWork(courseId: string) {
  const me = useCommunity().membership;
  useLive(me && [courseTopic(courseId), memberTopics.member(me.id)], [activities.list, activities.get]);
}
