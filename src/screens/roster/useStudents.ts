import {
  useListStudentsQuery,
  type StudentSchema,
} from '../../redux/api/generated-api';
import { useAppSelector } from '../../redux/hooks';
import { selectRoster } from '../../redux/slices/desk-cache-slice';

/** The query of the center's students. Until it succeeds, its data is the desk's stored roster. */
export function useStudentsQuery() {
  const query = useListStudentsQuery();
  const storedStudents = useAppSelector(selectRoster) ?? undefined;
  return { ...query, currentData: query.currentData?.items ?? storedStudents };
}

/** Returns the center's students, or none while they load. */
export function useStudents(): StudentSchema[] {
  return useStudentsQuery().currentData ?? [];
}
