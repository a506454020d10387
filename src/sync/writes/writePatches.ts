import type {
  BoardView,
  CalendarSharing,
  FolderEntryView,
  MemberAccount,
  MessageView,
  PostSummary,
  PostView,
  ProjectView,
  RoomDetail,
  TrashedEntryView,
} from '@/api/generated';
import type { ShownEvent } from '@/lib/calendar/eventPatches';
import type { RecordPatch } from '@/lib/recordPatches';

/** The records that a write can patch. The keys are stored with each write, so they must never change. */
export type PatchedRecords = {
  board: BoardView;
  calendarSharing: CalendarSharing;
  event: ShownEvent;
  folderEntry: FolderEntryView;
  message: MessageView;
  post: PostView & PostSummary;
  profile: MemberAccount;
  project: ProjectView;
  room: RoomDetail;
  trashedEntry: TrashedEntryView;
};

export type RecordType = keyof PatchedRecords;

export type WritePatches = { [Type in RecordType]?: RecordPatch<PatchedRecords[Type]>[] };
