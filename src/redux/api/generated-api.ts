import { baseApi as api } from "./base-api";
export const addTagTypes = ["health", "profile", "students", "slots"] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["health"],
      }),
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: () => ({ url: `/profile` }),
        providesTags: ["profile"],
      }),
      listStudents: build.query<ListStudentsApiResponse, ListStudentsApiArg>({
        query: () => ({ url: `/students` }),
        providesTags: ["students"],
      }),
      createStudent: build.mutation<
        CreateStudentApiResponse,
        CreateStudentApiArg
      >({
        query: (queryArg) => ({
          url: `/students`,
          method: "POST",
          body: queryArg.createStudentBody,
        }),
        invalidatesTags: ["students"],
      }),
      listSlots: build.query<ListSlotsApiResponse, ListSlotsApiArg>({
        query: () => ({ url: `/slots` }),
        providesTags: ["slots"],
      }),
      createSlot: build.mutation<CreateSlotApiResponse, CreateSlotApiArg>({
        query: (queryArg) => ({
          url: `/slots`,
          method: "POST",
          body: queryArg.createSlotBody,
        }),
        invalidatesTags: ["slots"],
      }),
      connectSocket: build.query<ConnectSocketApiResponse, ConnectSocketApiArg>(
        {
          query: () => ({ url: `/socket.io/` }),
          providesTags: [],
        },
      ),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 OK */ HealthSchema;
export type GetHealthApiArg = void;
export type GetProfileApiResponse = /** status 200 OK */ ProfileSchema;
export type GetProfileApiArg = void;
export type ListStudentsApiResponse = /** status 200 OK */ StudentListSchema;
export type ListStudentsApiArg = void;
export type CreateStudentApiResponse = /** status 201 Created */ StudentSchema;
export type CreateStudentApiArg = {
  createStudentBody: CreateStudentBody;
};
export type ListSlotsApiResponse = /** status 200 OK */ SlotListSchema;
export type ListSlotsApiArg = void;
export type CreateSlotApiResponse = /** status 201 Created */ SlotSeatsSchema;
export type CreateSlotApiArg = {
  createSlotBody: CreateSlotBody;
};
export type ConnectSocketApiResponse = unknown;
export type ConnectSocketApiArg = void;
export type HealthSchema = {
  status: string;
};
export type ErrorSchema = {
  code: string;
  message: string;
  details: {
    [key: string]: unknown;
  };
};
export type Locale = "en" | "es";
export type UserSchema = {
  id: string;
  phone: string | null;
  email: string | null;
  locale: Locale;
};
export type Role = "admin" | "desk" | "tutor" | "guardian";
export type SubscriptionStatus =
  "trialing" | "active" | "past_due" | "canceled";
export type CenterSchema = {
  id: string;
  name: string;
  timezone: string;
  countryCode: string;
  phone: string | null;
  smsEnabled: boolean;
  subscriptionStatus: SubscriptionStatus;
  trialEndsAt: string;
  createdAt: string;
};
export type MembershipSchema = {
  id: string;
  name: string;
  role: Role;
  center: CenterSchema;
};
export type ProfileSchema = {
  user: UserSchema;
  membership: MembershipSchema | null;
  serverTime: string;
};
export type SlotSchema = {
  id: string;
  weekday: number;
  startTime: string;
  endTime: string;
  capacity: number;
  subject: string;
};
export type InviteStatus = "pending" | "accepted" | "revoked";
export type OutboxChannel = "email" | "sms";
export type DeliveryStatus = "queued" | "sent" | "failed";
export type InviteDeliverySchema = {
  channel: OutboxChannel;
  status: DeliveryStatus;
};
export type GuardianSchema = {
  id: string;
  name: string;
  phone: string;
  email: string | null;
  inviteStatus: InviteStatus | null;
  invitedAt: string | null;
  inviteDeliveries: InviteDeliverySchema[];
};
export type PickupContactSchema = {
  id: string;
  name: string;
  relation: string | null;
  phone: string | null;
};
export type StudentSchema = {
  id: string;
  name: string;
  grade: string | null;
  active: boolean;
  slots: SlotSchema[];
  mayLeaveAlone: boolean | null;
  pickupRestriction: string | null;
  healthNote: string | null;
  staffNotes: string | null;
  guardians: GuardianSchema[];
  pickupContacts: PickupContactSchema[];
};
export type StudentListSchema = {
  items: StudentSchema[];
};
export type GuardianBody = {
  name: string;
  phone: string;
  email?: string | null;
};
export type CreateStudentBody = {
  name: string;
  grade?: string | null;
  guardians: GuardianBody[];
  slotIds?: string[];
};
export type SlotSeatsSchema = {
  id: string;
  weekday: number;
  startTime: string;
  endTime: string;
  capacity: number;
  subject: string;
  enrolledCount: number;
  availableSeatCount: number;
};
export type SlotListSchema = {
  items: SlotSeatsSchema[];
};
export type CreateSlotBody = {
  startTime: string;
  endTime: string;
  capacity: number;
  subject: string;
  weekday: number;
};
export type TerminationReason =
  | "signed_out"
  | "signed_out_remotely"
  | "invite_revoked"
  | "phone_changed"
  | "staff_deactivated"
  | "pin_changed"
  | "account_deleted";
export type AuthSessionEndedSchema = {
  reason: TerminationReason;
};
export type CacheInvalidationSchema = {
  tags: string[];
};
export type NotificationCategory =
  "check_in" | "pickup" | "message" | "announcement" | "schedule";
export type NotificationTarget =
  | "student"
  | "thread"
  | "announcement"
  | "schedule"
  | "schedule_requests"
  | "team"
  | "time_off";
export type NotificationSchema = {
  id: string;
  centerId: string;
  studentId: string | null;
  category: NotificationCategory;
  title: string;
  body: string;
  target: NotificationTarget;
  targetId: string | null;
  createdAt: string;
};
export type SocketEvents = {
  "auth:ended": AuthSessionEndedSchema;
  "cache:invalidated": CacheInvalidationSchema;
  "notification:new": NotificationSchema;
};
export const {
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useGetProfileQuery,
  useLazyGetProfileQuery,
  useListStudentsQuery,
  useLazyListStudentsQuery,
  useCreateStudentMutation,
  useListSlotsQuery,
  useLazyListSlotsQuery,
  useCreateSlotMutation,
  useConnectSocketQuery,
  useLazyConnectSocketQuery,
} = injectedRtkApi;
