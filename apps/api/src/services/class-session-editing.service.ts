import { eq } from "drizzle-orm";
import type { Queryable } from "../db/database.js";
import {
  CLASS_SESSION_FIELDS,
  type ClassSessionRow,
  classSessions,
} from "../db/schema/timetables.js";
import type { ServerDependencies } from "../dependencies.js";
import { ApiError, createNotFoundError } from "../lib/api-error.js";
import type {
  ClassSessionInput,
  ClassSessionUpdate,
} from "../schemas/class-session-input.schema.js";
import type { ClassSession } from "../schemas/gym.schema.js";
import { assertSportAndCoachAtGym, assertValidSlot } from "./class-session-rules.service.js";
import type { GymAccess } from "./gym-ownership.service.js";
import {
  assertHasRamadanTimetable,
  assertUnchangedSince,
  changeTimetable,
  getTimetable,
} from "./timetable.service.js";

const MAX_CLASS_SESSIONS_PER_TIMETABLE = 200;

interface ClassSessionAccess {
  classSessionId: string;
  userId: string;
}

async function getClassSessionRow(database: Queryable, id: string): Promise<ClassSessionRow> {
  const [row] = await database.select().from(classSessions).where(eq(classSessions.id, id));
  if (!row) throw createNotFoundError("class");
  return row;
}

function getClassSessionById(timetable: ClassSession[], id: string): ClassSession {
  const classSession = timetable.find((candidate) => candidate.id === id);
  if (!classSession) throw createNotFoundError("class");
  return classSession;
}

function assertTimetableSize(classSessionCount: number): void {
  const max = MAX_CLASS_SESSIONS_PER_TIMETABLE;
  if (classSessionCount > max) {
    const message = `A timetable holds at most ${max} classes.`;
    throw new ApiError(422, "too_many_classes", message, { params: { max } });
  }
}

/** Creates one class session for each of `daysOfWeek`, all or none. */
export function createClassSessions(
  dependencies: ServerDependencies,
  access: GymAccess,
  {
    daysOfWeek,
    timetableKind = "regular",
    coachId = null,
    timetableConfirmedAt,
    ...fields
  }: ClassSessionInput,
): Promise<ClassSession[]> {
  return changeTimetable(dependencies, access, async (transaction, gym) => {
    assertUnchangedSince(gym, timetableConfirmedAt);
    if (timetableKind === "ramadan") assertHasRamadanTimetable(gym);
    const values = { ...fields, gymId: gym.id, timetableKind, coachId };
    const rows = [...new Set(daysOfWeek)].toSorted().map((dayOfWeek) => ({ ...values, dayOfWeek }));
    const timetable = await getTimetable(transaction, gym.id, timetableKind);

    assertTimetableSize(timetable.length + rows.length);
    await assertSportAndCoachAtGym(transaction, gym, values);
    for (const row of rows) assertValidSlot(row, timetable);

    return transaction.insert(classSessions).values(rows).returning(CLASS_SESSION_FIELDS);
  });
}

/** Applies the changes to one class session and to `otherClassSessionIds`, all or none. */
export async function updateClassSession(
  dependencies: ServerDependencies,
  { classSessionId, userId }: ClassSessionAccess,
  { otherClassSessionIds = [], ...changes }: ClassSessionUpdate,
): Promise<ClassSession> {
  const { gymId, timetableKind } = await getClassSessionRow(dependencies.database, classSessionId);

  function applyChanges(classSession: ClassSession): ClassSession {
    if (classSession.id === classSessionId) return { ...classSession, ...changes };
    if (!otherClassSessionIds.includes(classSession.id)) return classSession;
    return { ...classSession, ...changes, dayOfWeek: classSession.dayOfWeek };
  }

  return changeTimetable(dependencies, { gymId, userId }, async (transaction, gym) => {
    await assertSportAndCoachAtGym(transaction, gym, changes);
    const timetable = (await getTimetable(transaction, gymId, timetableKind)).map(applyChanges);

    for (const id of [classSessionId, ...otherClassSessionIds]) {
      const classSession = getClassSessionById(timetable, id);
      const otherClassSessions = timetable.filter((other) => other.id !== id);
      assertValidSlot(classSession, otherClassSessions);
      await transaction.update(classSessions).set(classSession).where(eq(classSessions.id, id));
    }
    return getClassSessionById(timetable, classSessionId);
  });
}

export async function deleteClassSession(
  dependencies: ServerDependencies,
  { classSessionId, userId }: ClassSessionAccess,
): Promise<void> {
  const { gymId } = await getClassSessionRow(dependencies.database, classSessionId);
  await changeTimetable(dependencies, { gymId, userId }, (transaction) =>
    transaction.delete(classSessions).where(eq(classSessions.id, classSessionId)),
  );
}
