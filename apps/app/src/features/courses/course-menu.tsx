import { courses, type Course } from '@rollbook/contract/courses';
import Link from 'lucide-react-native/icons/link';
import LogOut from 'lucide-react-native/icons/log-out';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useCommunity } from '@/platform/community';
import { ConfirmWrite } from '@/platform/confirm-write';
import { shareLink } from '@/platform/device/share';
import { goBack, OptionsMenu, type MenuItem } from '@/ui';
import { Terms } from './enrol-form';

export function CourseMenu({ course: { id, title, enrolment, can } }: { course: Course }) {
  const { path } = useCommunity();
  const confirm = (close: () => void) => (
    <ConfirmWrite
      operation={courses.leave}
      args={{ id }}
      text={
        enrolment?.state === 'unpaid'
          ? 'Your bill for this course is cancelled.'
          : 'Its lessons and classes close to you. What you have done is kept, in case you come back.'
      }
      label="Leave"
      done={`You have left ${title}.`}
      close={close}
      onDone={() => goBack(path('courses'))}
    />
  );
  const items: (MenuItem | false)[] = [
    { label: 'Share a link', icon: Link, onPress: () => shareLink(path('courses', id)) },
    { label: 'Terms of the course', icon: ScrollText, opens: () => <Terms id={id} /> },
    can.leave && { label: 'Leave the course', icon: LogOut, opens: confirm },
  ];
  return <OptionsMenu title={title} items={items} />;
}
