import { type UseMutationResult, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "@/context/api-context";
import { useListingMutation } from "@/hooks/listing/use-listing-mutation";
import type { ApiClient } from "@/lib/api-client";
import { queryKeys } from "@/lib/query-keys";
import { fetchRamadanDates } from "@/services/reference-service";
import {
  confirmTimetable,
  createClassSessions,
  createClosure,
  createRamadanTimetable,
  deleteClassSession,
  deleteClosure,
  deleteRamadanTimetable,
  shiftRamadanTimetable,
  updateClassSession,
  updateRamadanDates,
} from "@/services/timetable-service";
import type {
  ClassSessionInput,
  ClassSessionUpdate,
  ClosureInput,
  RamadanDates,
  RamadanTimetableInput,
  TimetableShift,
} from "@/types/api.generated";

type TimetableMutation<Body = void> = UseMutationResult<void, Error, Body>;

export function useSuggestedRamadanDates(): UseQueryResult<RamadanDates> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.reference.ramadanDates,
    queryFn: () => fetchRamadanDates(api),
  });
}

function useTimetableMutation<Body = void>(
  sendRequest: (api: ApiClient, id: string, body: Body) => Promise<void>,
  id: string,
): TimetableMutation<Body> {
  const api = useApi();
  return useListingMutation({ mutationFn: (body) => sendRequest(api, id, body) });
}

export function useConfirmTimetable(gymId: string): TimetableMutation {
  return useTimetableMutation(confirmTimetable, gymId);
}

export function useCreateClassSessions(gymId: string): TimetableMutation<ClassSessionInput> {
  return useTimetableMutation(createClassSessions, gymId);
}

export function useUpdateClassSession(
  classSessionId: string,
): TimetableMutation<ClassSessionUpdate> {
  return useTimetableMutation(updateClassSession, classSessionId);
}

export function useDeleteClassSession(classSessionId: string): TimetableMutation {
  return useTimetableMutation(deleteClassSession, classSessionId);
}

export function useCreateRamadanTimetable(gymId: string): TimetableMutation<RamadanTimetableInput> {
  return useTimetableMutation(createRamadanTimetable, gymId);
}

export function useUpdateRamadanDates(gymId: string): TimetableMutation<RamadanDates> {
  return useTimetableMutation(updateRamadanDates, gymId);
}

export function useShiftRamadanTimetable(gymId: string): TimetableMutation<TimetableShift> {
  return useTimetableMutation(shiftRamadanTimetable, gymId);
}

export function useDeleteRamadanTimetable(gymId: string): TimetableMutation {
  return useTimetableMutation(deleteRamadanTimetable, gymId);
}

export function useCreateClosure(gymId: string): TimetableMutation<ClosureInput> {
  return useTimetableMutation(createClosure, gymId);
}

export function useDeleteClosure(closureId: string): TimetableMutation {
  return useTimetableMutation(deleteClosure, closureId);
}
