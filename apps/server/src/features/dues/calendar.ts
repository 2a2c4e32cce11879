import { addToDay } from '@rollbook/contract/calendar';

export const BILLED_DAYS_AHEAD = 30;
/** Counted from a term's last day. */
const REMINDER_DAYS = [-7, 0, 14];
const DAYS_TO_PAY_LATE = 14;
const DAYS_A_LATE_BILL_STANDS = 30;

/** Reminders whose day has passed are dropped, so catching up after downtime sends one and not three. */
export const nextReminder = (lastDay: string, after: string) =>
  REMINDER_DAYS.map((days) => addToDay(lastDay, { days })).find((day) => day > after) ?? null;

/** When a renewal bill that is raised today is due, next chased, and cancelled. */
export function calendarOfBill(
  today: string,
  { expiresOn, graceEndsOn }: { expiresOn: string; graceEndsOn: string },
) {
  const soon = addToDay(today, { days: DAYS_TO_PAY_LATE });
  if (today > graceEndsOn)
    return { dueOn: soon, remindOn: null, cancelOn: addToDay(today, { days: DAYS_A_LATE_BILL_STANDS + 1 }) };
  return {
    dueOn: today <= expiresOn ? expiresOn : soon < graceEndsOn ? soon : graceEndsOn,
    remindOn: nextReminder(expiresOn, today),
    cancelOn: addToDay(graceEndsOn, { days: 1 }),
  };
}
