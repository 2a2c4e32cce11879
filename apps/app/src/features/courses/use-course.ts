import { courses, courseTopic } from '@rollbook/contract/courses';
import { memberTopics } from '@rollbook/contract/members';
import { useEffect } from 'react';
import { refresh, useLive, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { useNow } from '@/platform/use-now';

const PARTS = [courses.get, courses.lesson, courses.classes];

/** A course that keeps up with its faculty, with its learner's place in it, and with the clock that opens its lessons. */
export function useCourse(id: string) {
  const query = useRead(courses.get, { id });
  const me = useCommunity().membership;
  useLive(me && query.data && [courseTopic(id), memberTopics.member(me.id)], PARTS);

  const now = useNow();
  const hasOpened = query.data?.lessons.some(
    ({ locked, accessibleFrom }) => locked && (accessibleFrom ?? '') <= now,
  );
  useEffect(() => {
    if (hasOpened) void refresh(PARTS);
  }, [hasOpened, now]);
  return query;
}
