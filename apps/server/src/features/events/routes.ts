import { door } from '@rollbook/contract/door';
import { events, guests } from '@rollbook/contract/events';
import { organizing } from '@rollbook/contract/organizing';
import { anyone, onRecord, read, topic, write } from '#platform';
import { keepsDoors, runsEvents } from './access';
import { declareOwn } from './commands/attendance';
import { cancelTicket, declareForTicket, limitGuests, registerGuest } from './commands/guests';
import { cancelOwn, register } from './commands/register';
import { downloadCalendar, downloadGuestCalendar, getEvent, getPublicEvent, getTicket } from './detail';
import { admit, checkAtDoor, undoCheckIn } from './door/commands';
import { answerAtDoor, findArrivals, listDoors, openDoor } from './door/queries';
import { listEvents } from './list';
import { downloadBadges } from './office/badges';
import { addAttendee, declareForAttendee, withdrawAttendee, writeToAttendees } from './office/by-hand';
import {
  exportAttendees,
  exportEvents,
  getManaged,
  listAttendees,
  listManaged,
  listRefunds,
} from './office/queries';
import {
  cancelEvent,
  copyEvent,
  createEvent,
  deleteDraft,
  publishEvent,
  updateEvent,
} from './office/save-event';

export const routes = [
  read(events.list, onRecord, listEvents),
  read(events.get, onRecord, getEvent),
  read(events.calendar, onRecord, downloadCalendar),
  write(events.register, onRecord, register),
  write(events.cancel, onRecord, cancelOwn),
  write(events.declare, onRecord, declareOwn),

  read(guests.event, anyone, getPublicEvent),
  write(guests.register, anyone, { prepare: limitGuests, run: registerGuest }),
  read(guests.ticket, anyone, getTicket),
  read(guests.calendar, anyone, downloadGuestCalendar),
  write(guests.cancel, anyone, cancelTicket),
  write(guests.declare, anyone, declareForTicket),

  read(organizing.list, runsEvents, listManaged),
  read(organizing.export, runsEvents, exportEvents),
  write(organizing.create, runsEvents, createEvent),
  read(organizing.get, runsEvents, getManaged),
  write(organizing.update, runsEvents, updateEvent),
  write(organizing.remove, runsEvents, deleteDraft),
  write(organizing.copy, runsEvents, copyEvent),
  write(organizing.publish, runsEvents, publishEvent),
  write(organizing.cancel, runsEvents, cancelEvent),
  read(organizing.refunds, runsEvents, listRefunds),
  read(organizing.attendees, runsEvents, listAttendees),
  read(organizing.exportAttendees, runsEvents, exportAttendees),
  read(organizing.badges, runsEvents, downloadBadges),
  write(organizing.add, runsEvents, addAttendee),
  write(organizing.withdraw, runsEvents, withdrawAttendee),
  write(organizing.declare, runsEvents, declareForAttendee),
  write(organizing.write, runsEvents, writeToAttendees),

  read(door.events, keepsDoors, listDoors),
  read(door.find, keepsDoors, findArrivals),
  write(door.check, keepsDoors, { run: checkAtDoor, reply: answerAtDoor }),
  write(door.admit, keepsDoors, { run: admit, reply: answerAtDoor }),
  write(door.undo, keepsDoors, undoCheckIn),
];

export const topics = [
  topic('event', onRecord, (ctx, id) => getEvent(ctx, { id })),
  topic('door', keepsDoors, openDoor),
];
