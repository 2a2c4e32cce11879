import { usePathname } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { useCommunity } from '@/platform/community';
import { Banner, Button } from '@/ui';

const DUE = {
  pending: { tone: 'warn', text: 'Verify your membership to keep taking part.' },
  failed: { tone: 'bad', text: 'Your verification did not pass. Send another proof to take part again.' },
} as const;

/** Stands above every screen of the community, and cannot be dismissed. */
export function VerificationBanner() {
  const { verification: status, path } = useCommunity();
  const isThere = usePathname() === path('verification');
  if (status === 'submitted')
    return <Banner strip icon={Clock} text="The office is reviewing your verification." />;
  return (
    (status === 'pending' || status === 'failed') && (
      <Banner strip {...DUE[status]}>
        {!isThere && <Button label="Verify now" href={path('verification')} />}
      </Banner>
    )
  );
}
