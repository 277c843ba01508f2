import type {
  GuardianSchema,
  StudentSchema,
} from '../../redux/api/generated-api';

/** Returns each guardian of students once. */
export function listGuardians(students: StudentSchema[]): GuardianSchema[] {
  const guardians = students.flatMap(student => student.guardians);
  return [
    ...new Map(guardians.map(guardian => [guardian.id, guardian])).values(),
  ];
}

export function findGuardiansByPhone(
  students: StudentSchema[],
  phones: string[],
): GuardianSchema[] {
  return listGuardians(students).filter(({ phone }) => phones.includes(phone));
}

export function listGuardianStudents(
  students: StudentSchema[],
  guardianId: string,
): StudentSchema[] {
  return students.filter(({ guardians }) =>
    guardians.some(({ id }) => id === guardianId),
  );
}

export function joinNames(people: { name: string }[]): string {
  return people.map(({ name }) => name).join(', ');
}
