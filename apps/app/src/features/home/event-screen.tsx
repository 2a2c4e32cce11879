import { CertificateRows } from '@/features/certificates/certificate-rows';
import { EventDetail } from '@/features/events/event-detail';

/** Where the features above `events` add their panels. */
export function EventScreen() {
  return (
    <EventDetail
      panels={({ id, registration }) => registration?.checkedInAt && <CertificateRows sourceId={id} />}
    />
  );
}
