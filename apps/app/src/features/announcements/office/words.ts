import { DeliveryState, type Communication, type DeliveryCounts } from '@rollbook/contract/announcements';
import type { Status } from '@/ui';

export const STATUSES: Record<Communication['status'], Status> = {
  draft: { label: 'Draft', tone: 'neutral' },
  scheduled: { label: 'Scheduled', tone: 'accent' },
  sending: { label: 'Sending', tone: 'accent' },
  sent: { label: 'Sent', tone: 'good' },
  cancelled: { label: 'Stopped', tone: 'warn' },
};

export const RESULTS: Record<DeliveryState, Status> = {
  queued: { label: 'Waiting', tone: 'accent' },
  sent: { label: 'Sent', tone: 'good' },
  delivered: { label: 'Delivered', tone: 'good' },
  failed: { label: 'Failed', tone: 'bad' },
  skipped: { label: 'Skipped', tone: 'neutral' },
};

export const describeCounts = (counts: DeliveryCounts) =>
  DeliveryState.options
    .filter((state) => counts[state] > 0)
    .map((state) => `${counts[state].toLocaleString()} ${RESULTS[state].label.toLowerCase()}`)
    .join(', ');
