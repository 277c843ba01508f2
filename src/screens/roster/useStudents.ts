import {
  useListStudentsQuery,
  type StudentSchema,
} from '../../redux/api/generated-api';

/** Returns the center's students, or none while they load. */
export function useStudents(): StudentSchema[] {
  return useListStudentsQuery().currentData?.items ?? [];
}
