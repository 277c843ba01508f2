import type {
  CertificationSchema,
  ShiftSchema,
} from '../../redux/api/generated-api';

export type TeamParams = {
  MyShifts: undefined;
  OpenCovers: undefined;
  TeamSchedule: undefined;
  /** Edits shift, or adds a shift with date and staffId filled in. */
  ShiftForm: { shift?: ShiftSchema; date?: string; staffId?: string };
  Availability: undefined;
  TeamAvailability: undefined;
  TimeOff: undefined;
  Certifications: undefined;
  /** Edits certification, or adds one for staffId, which defaults to the caller. */
  CertificationForm: { certification?: CertificationSchema; staffId?: string };
  TeamBoard: undefined;
};
