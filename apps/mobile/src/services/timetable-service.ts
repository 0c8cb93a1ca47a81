import { readBody, type ApiClient } from "@/lib/api-client";
import type {
  ClassSessionInput,
  ClassSessionUpdate,
  ClosureInput,
  RamadanDates,
  RamadanTimetableInput,
  TimetableShift,
} from "@/types/api.generated";

export async function confirmTimetable(api: ApiClient, gymId: string): Promise<void> {
  await readBody(
    api.POST("/gyms/{id}/timetable-confirmation", { params: { path: { id: gymId } } }),
  );
}

export async function createClassSessions(
  api: ApiClient,
  gymId: string,
  body: ClassSessionInput,
): Promise<void> {
  await readBody(api.POST("/gyms/{id}/class-sessions", { params: { path: { id: gymId } }, body }));
}

export async function updateClassSession(
  api: ApiClient,
  classSessionId: string,
  body: ClassSessionUpdate,
): Promise<void> {
  await readBody(
    api.PATCH("/class-sessions/{id}", { params: { path: { id: classSessionId } }, body }),
  );
}

export async function deleteClassSession(api: ApiClient, classSessionId: string): Promise<void> {
  await readBody(api.DELETE("/class-sessions/{id}", { params: { path: { id: classSessionId } } }));
}

export async function createRamadanTimetable(
  api: ApiClient,
  gymId: string,
  body: RamadanTimetableInput,
): Promise<void> {
  await readBody(
    api.POST("/gyms/{id}/ramadan-timetable", { params: { path: { id: gymId } }, body }),
  );
}

export async function updateRamadanDates(
  api: ApiClient,
  gymId: string,
  body: RamadanDates,
): Promise<void> {
  await readBody(
    api.PATCH("/gyms/{id}/ramadan-timetable", { params: { path: { id: gymId } }, body }),
  );
}

export async function shiftRamadanTimetable(
  api: ApiClient,
  gymId: string,
  body: TimetableShift,
): Promise<void> {
  await readBody(
    api.POST("/gyms/{id}/ramadan-timetable/shift", { params: { path: { id: gymId } }, body }),
  );
}

export async function deleteRamadanTimetable(api: ApiClient, gymId: string): Promise<void> {
  await readBody(api.DELETE("/gyms/{id}/ramadan-timetable", { params: { path: { id: gymId } } }));
}

export async function createClosure(
  api: ApiClient,
  gymId: string,
  body: ClosureInput,
): Promise<void> {
  await readBody(api.POST("/gyms/{id}/closures", { params: { path: { id: gymId } }, body }));
}

export async function deleteClosure(api: ApiClient, closureId: string): Promise<void> {
  await readBody(api.DELETE("/closures/{id}", { params: { path: { id: closureId } } }));
}
