import type {
  AttendeeView,
  EventSummary,
  EventUpdate,
  EventView,
  InvitationReply,
  MemberSummary,
} from '@/api/generated/types.gen';
import { type Patched, patchList, type QueuedPatch, type RecordPatch } from '@/lib/recordPatches';

import { type EventFormValues, toEventBody } from './eventForm';

/** An event with this phone's queued changes. */
export type ShownEvent<Event extends EventSummary = EventView> = Patched<Event> & {
  /** The `start` under which the server knows this occurrence of a series. A queued move does not change it. */
  occurrence?: string;
  /** Only the server expands a repeat, so the occurrences of a new or rescheduled series are unknown until it is sent. */
  hasUnsentSchedule?: boolean;
  /** The event stays listed until its deletion is sent, because its attendees still expect it. */
  isDeleted?: boolean;
};

type EventPatch = RecordPatch<ShownEvent>;

export type PatchContext = { member: MemberSummary; findMembers: (memberIds: string[]) => MemberSummary[] };

export function toShownEvent<Event extends EventSummary>(event: Event): ShownEvent<Event> {
  return event.repeat ? { ...event, occurrence: event.start } : event;
}

export function patchEvents(events: EventSummary[], patches: QueuedPatch<ShownEvent>[]): ShownEvent<EventSummary>[] {
  const shownEvents = patchList<ShownEvent<EventSummary>>(events.map(toShownEvent), patches);
  return shownEvents.filter(({ isDeleted, isUnsent }) => !isDeleted || isUnsent);
}

function buildAttendees(attendeeIds: string[], oldAttendees: AttendeeView[], context: PatchContext): AttendeeView[] {
  return context.findMembers(attendeeIds).map(
    (member) =>
      oldAttendees.find((attendee) => attendee.member.id === member.id) ?? {
        member,
        response: member.id === context.member.id ? 'accepted' : 'pending',
      },
  );
}

export function buildCreatePatches(id: string, values: EventFormValues, context: PatchContext): EventPatch[] {
  const { member } = context;
  const { start, end } = toEventBody(values);
  const record: ShownEvent = {
    ...values,
    id,
    start,
    end,
    firstStart: start,
    firstEnd: end,
    ownerRef: values.ownerRef ?? member.id,
    ownerName: null,
    creator: member,
    attendees: buildAttendees(values.attendeeIds, [], context),
    response: values.attendeeIds.includes(member.id) ? 'accepted' : null,
    timeZone: '',
    seriesId: null,
    canEdit: true,
    hasUnsentSchedule: values.repeat !== null,
  };
  return [{ type: 'create', record }];
}

/** Without `occurrence`, the update applies to the whole event or series. */
export function buildUpdatePatches(
  event: ShownEvent,
  { occurrence, body }: { occurrence?: string; body: EventUpdate },
  context: PatchContext,
): EventPatch[] {
  const { id } = event;
  // The form sends null only for the fields that an event can lack, and for `ownerRef`.
  const {
    start,
    end,
    allDay,
    repeat = event.repeat,
    repeatUntil = event.repeatUntil,
    ...changes
  } = body as Partial<EventView>;
  const content = {
    ...changes,
    ...(changes.layer && { ownerRef: changes.ownerRef ?? context.member.id, ownerName: null }),
    ...(changes.attendeeIds && { attendees: buildAttendees(changes.attendeeIds, event.attendees, context) }),
  };
  const times = start ? { start, end, allDay } : {};
  if (occurrence) return [{ type: 'update', match: { id, occurrence }, fields: { ...content, ...times } }];

  const isRescheduled = start !== undefined || repeat !== event.repeat || repeatUntil !== event.repeatUntil;
  const isExpanded = event.occurrence !== undefined;
  const schedule = isRescheduled && {
    ...(start && { firstStart: start, firstEnd: end }),
    ...(!isExpanded && times),
    repeat,
    repeatUntil,
    hasUnsentSchedule: isExpanded || repeat !== null,
  };
  const update: EventPatch = { type: 'update', match: { id }, fields: { ...content, ...schedule } };
  if (isExpanded) return [update, { type: 'update', match: { seriesId: id }, fields: content }];
  // The month that the event moves to does not list it yet.
  return start ? [{ type: 'add', record: event }, update] : [update];
}

export function buildDeletePatches(id: string, occurrence: string | undefined): EventPatch[] {
  const matches = occurrence ? [{ id, occurrence }] : [{ id }, { seriesId: id }];
  return matches.map((match) => ({ type: 'update', match, fields: { isDeleted: true, reminderMinutes: null } }));
}

export function buildReplyPatches(
  { id, attendees }: EventSummary & Partial<EventView>,
  response: InvitationReply['response'],
  memberId: string,
): EventPatch[] {
  const attendeeFields = attendees && {
    attendees: attendees.map((attendee) => (attendee.member.id === memberId ? { ...attendee, response } : attendee)),
  };
  return [
    { type: 'update', match: { id }, fields: { response, ...attendeeFields } },
    { type: 'update', match: { seriesId: id }, fields: { response } },
  ];
}
