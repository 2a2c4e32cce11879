import { existsSync, readdirSync, readFileSync } from 'node:fs';
import type { Server } from './rig';

export const canMeasure = existsSync('/proc/self/status');
export const CANNOT_MEASURE = 'Memory is read from /proc, which only Linux has.';

/** The most that the process has ever had resident. The kernel keeps it, so no spike is missed. */
export function peakMegabytes({ child }: Server) {
  const status = readFileSync(`/proc/${String(child.pid)}/status`, 'utf8');
  return Math.round(Number(/VmHWM:\s*(\d+)/.exec(status)?.[1]) / 1024);
}

export const openDescriptors = ({ child }: Server) => readdirSync(`/proc/${String(child.pid)}/fd`).length;
