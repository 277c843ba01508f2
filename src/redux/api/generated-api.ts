import { baseApi as api } from "./base-api";
export const addTagTypes = [
  "accountDeletion",
  "devices",
  "membershipEnding",
  "accountSettings",
  "unlockMethods",
  "unlock",
  "announcements",
  "health",
  "attendance",
  "profile",
  "auth",
  "subscription",
  "centerCreation",
  "center",
  "imports",
  "messages",
  "threads",
  "notifications",
  "reports",
  "guardianInvites",
  "students",
  "absences",
  "closures",
  "enrollments",
  "scheduleRequests",
  "slots",
  "staffMembers",
  "availability",
  "certifications",
  "coverRequests",
  "teamPosts",
  "shifts",
  "timeOff",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      deleteAccount: build.mutation<
        DeleteAccountApiResponse,
        DeleteAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/account/deletion`,
          method: "POST",
          body: queryArg.currentPinBody,
        }),
        invalidatesTags: ["accountDeletion"],
      }),
      listDevices: build.query<ListDevicesApiResponse, ListDevicesApiArg>({
        query: () => ({ url: `/account/devices` }),
        providesTags: ["devices"],
      }),
      signOutDevice: build.mutation<
        SignOutDeviceApiResponse,
        SignOutDeviceApiArg
      >({
        query: (queryArg) => ({
          url: `/account/devices/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["devices"],
      }),
      declineInvite: build.mutation<
        DeclineInviteApiResponse,
        DeclineInviteApiArg
      >({
        query: (queryArg) => ({
          url: `/memberships/${queryArg.id}/decline`,
          method: "POST",
        }),
        invalidatesTags: ["membershipEnding"],
      }),
      getAccountSettings: build.query<
        GetAccountSettingsApiResponse,
        GetAccountSettingsApiArg
      >({
        query: () => ({ url: `/account/settings` }),
        providesTags: ["accountSettings"],
      }),
      setNotificationPreference: build.mutation<
        SetNotificationPreferenceApiResponse,
        SetNotificationPreferenceApiArg
      >({
        query: (queryArg) => ({
          url: `/account/notification-preferences/${queryArg.category}`,
          method: "PUT",
          body: queryArg.preferenceBody,
        }),
        invalidatesTags: ["accountSettings"],
      }),
      setSmsOptIn: build.mutation<SetSmsOptInApiResponse, SetSmsOptInApiArg>({
        query: (queryArg) => ({
          url: `/account/sms-opt-in`,
          method: "PUT",
          body: queryArg.preferenceBody,
        }),
        invalidatesTags: ["accountSettings"],
      }),
      setLocale: build.mutation<SetLocaleApiResponse, SetLocaleApiArg>({
        query: (queryArg) => ({
          url: `/account/locale`,
          method: "PUT",
          body: queryArg.localeBody,
        }),
        invalidatesTags: ["accountSettings"],
      }),
      requestContactEmailCode: build.mutation<
        RequestContactEmailCodeApiResponse,
        RequestContactEmailCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/account/contact-email/code`,
          method: "POST",
          body: queryArg.contactEmailBody,
        }),
        invalidatesTags: ["accountSettings"],
      }),
      confirmContactEmail: build.mutation<
        ConfirmContactEmailApiResponse,
        ConfirmContactEmailApiArg
      >({
        query: (queryArg) => ({
          url: `/account/contact-email`,
          method: "PUT",
          body: queryArg.contactEmailConfirmationBody,
        }),
        invalidatesTags: ["accountSettings"],
      }),
      removeContactEmail: build.mutation<
        RemoveContactEmailApiResponse,
        RemoveContactEmailApiArg
      >({
        query: () => ({ url: `/account/contact-email`, method: "DELETE" }),
        invalidatesTags: ["accountSettings"],
      }),
      getUnlockMethods: build.query<
        GetUnlockMethodsApiResponse,
        GetUnlockMethodsApiArg
      >({
        query: () => ({ url: `/account/unlock-methods` }),
        providesTags: ["unlockMethods"],
      }),
      registerBiometricKey: build.mutation<
        RegisterBiometricKeyApiResponse,
        RegisterBiometricKeyApiArg
      >({
        query: (queryArg) => ({
          url: `/account/biometric-key`,
          method: "PUT",
          body: queryArg.biometricKeyBody,
        }),
        invalidatesTags: ["unlockMethods"],
      }),
      removeBiometricKey: build.mutation<
        RemoveBiometricKeyApiResponse,
        RemoveBiometricKeyApiArg
      >({
        query: () => ({ url: `/account/biometric-key`, method: "DELETE" }),
        invalidatesTags: ["unlockMethods"],
      }),
      startPasskeyRegistration: build.mutation<
        StartPasskeyRegistrationApiResponse,
        StartPasskeyRegistrationApiArg
      >({
        query: (queryArg) => ({
          url: `/account/passkey-options`,
          method: "POST",
          body: queryArg.currentPinBody,
        }),
        invalidatesTags: ["unlockMethods"],
      }),
      registerPasskey: build.mutation<
        RegisterPasskeyApiResponse,
        RegisterPasskeyApiArg
      >({
        query: (queryArg) => ({
          url: `/account/passkeys`,
          method: "POST",
          body: queryArg.passkeyAttestationBody,
        }),
        invalidatesTags: ["unlockMethods"],
      }),
      removePasskey: build.mutation<
        RemovePasskeyApiResponse,
        RemovePasskeyApiArg
      >({
        query: (queryArg) => ({
          url: `/account/passkeys/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["unlockMethods"],
      }),
      startBiometricUnlock: build.mutation<
        StartBiometricUnlockApiResponse,
        StartBiometricUnlockApiArg
      >({
        query: () => ({ url: `/auth/biometrics/challenge`, method: "POST" }),
        invalidatesTags: ["unlock"],
      }),
      verifyBiometricSignature: build.mutation<
        VerifyBiometricSignatureApiResponse,
        VerifyBiometricSignatureApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/biometrics/unlock`,
          method: "POST",
          body: queryArg.biometricSignatureBody,
        }),
        invalidatesTags: ["unlock"],
      }),
      startPasskeyUnlock: build.mutation<
        StartPasskeyUnlockApiResponse,
        StartPasskeyUnlockApiArg
      >({
        query: () => ({ url: `/auth/passkey/challenge`, method: "POST" }),
        invalidatesTags: ["unlock"],
      }),
      verifyPasskeyAssertion: build.mutation<
        VerifyPasskeyAssertionApiResponse,
        VerifyPasskeyAssertionApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/passkey/unlock`,
          method: "POST",
          body: queryArg.passkeyAssertionBody,
        }),
        invalidatesTags: ["unlock"],
      }),
      listAnnouncements: build.query<
        ListAnnouncementsApiResponse,
        ListAnnouncementsApiArg
      >({
        query: (queryArg) => ({
          url: `/announcements`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["announcements"],
      }),
      createAnnouncement: build.mutation<
        CreateAnnouncementApiResponse,
        CreateAnnouncementApiArg
      >({
        query: (queryArg) => ({
          url: `/announcements`,
          method: "POST",
          body: queryArg.newAnnouncementBody,
        }),
        invalidatesTags: ["announcements"],
      }),
      getAnnouncement: build.query<
        GetAnnouncementApiResponse,
        GetAnnouncementApiArg
      >({
        query: (queryArg) => ({ url: `/announcements/${queryArg.id}` }),
        providesTags: ["announcements"],
      }),
      updateAnnouncement: build.mutation<
        UpdateAnnouncementApiResponse,
        UpdateAnnouncementApiArg
      >({
        query: (queryArg) => ({
          url: `/announcements/${queryArg.id}`,
          method: "PUT",
          body: queryArg.announcementBody,
        }),
        invalidatesTags: ["announcements"],
      }),
      deleteAnnouncement: build.mutation<
        DeleteAnnouncementApiResponse,
        DeleteAnnouncementApiArg
      >({
        query: (queryArg) => ({
          url: `/announcements/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["announcements"],
      }),
      markAnnouncementRead: build.mutation<
        MarkAnnouncementReadApiResponse,
        MarkAnnouncementReadApiArg
      >({
        query: (queryArg) => ({
          url: `/announcements/${queryArg.id}/read`,
          method: "PUT",
        }),
        invalidatesTags: ["announcements"],
      }),
      getUnreadAnnouncementCount: build.query<
        GetUnreadAnnouncementCountApiResponse,
        GetUnreadAnnouncementCountApiArg
      >({
        query: () => ({ url: `/unread-announcement-count` }),
        providesTags: ["announcements"],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["health"],
      }),
      syncAttendanceEvents: build.mutation<
        SyncAttendanceEventsApiResponse,
        SyncAttendanceEventsApiArg
      >({
        query: (queryArg) => ({
          url: `/attendance/events`,
          method: "POST",
          body: queryArg.attendanceEventBatchBody,
        }),
        invalidatesTags: ["attendance"],
      }),
      getTodayAttendance: build.query<
        GetTodayAttendanceApiResponse,
        GetTodayAttendanceApiArg
      >({
        query: () => ({ url: `/attendance/today` }),
        providesTags: ["attendance"],
      }),
      listAttendanceDays: build.query<
        ListAttendanceDaysApiResponse,
        ListAttendanceDaysApiArg
      >({
        query: (queryArg) => ({
          url: `/attendance/days`,
          params: {
            dayCount: queryArg.dayCount,
          },
        }),
        providesTags: ["attendance"],
      }),
      listStudentAttendance: build.query<
        ListStudentAttendanceApiResponse,
        ListStudentAttendanceApiArg
      >({
        query: (queryArg) => ({
          url: `/students/${queryArg.id}/attendance`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            beforeDate: queryArg.beforeDate,
            includeReportedAbsences: queryArg.includeReportedAbsences,
          },
        }),
        providesTags: ["attendance"],
      }),
      setParentSignal: build.mutation<
        SetParentSignalApiResponse,
        SetParentSignalApiArg
      >({
        query: (queryArg) => ({
          url: `/students/${queryArg.id}/signal`,
          method: "PUT",
          body: queryArg.signalBody,
        }),
        invalidatesTags: ["attendance"],
      }),
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: () => ({ url: `/profile` }),
        providesTags: ["profile"],
      }),
      switchCenter: build.mutation<SwitchCenterApiResponse, SwitchCenterApiArg>(
        {
          query: (queryArg) => ({
            url: `/profile/center`,
            method: "PUT",
            body: queryArg.centerSwitchBody,
          }),
          invalidatesTags: ["profile"],
        },
      ),
      listMemberships: build.query<
        ListMembershipsApiResponse,
        ListMembershipsApiArg
      >({
        query: () => ({ url: `/memberships` }),
        providesTags: ["profile"],
      }),
      acceptInvite: build.mutation<AcceptInviteApiResponse, AcceptInviteApiArg>(
        {
          query: (queryArg) => ({
            url: `/memberships/${queryArg.id}/accept`,
            method: "POST",
          }),
          invalidatesTags: ["profile"],
        },
      ),
      requestPhoneCode: build.mutation<
        RequestPhoneCodeApiResponse,
        RequestPhoneCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/code`,
          method: "POST",
          body: queryArg.phoneCodeBody,
        }),
        invalidatesTags: ["auth"],
      }),
      verifyPhoneCode: build.mutation<
        VerifyPhoneCodeApiResponse,
        VerifyPhoneCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: "POST",
          body: queryArg.phoneVerificationBody,
        }),
        invalidatesTags: ["auth"],
      }),
      requestStaffCode: build.mutation<
        RequestStaffCodeApiResponse,
        RequestStaffCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/staff/code`,
          method: "POST",
          body: queryArg.staffCodeBody,
        }),
        invalidatesTags: ["auth"],
      }),
      verifyStaffCode: build.mutation<
        VerifyStaffCodeApiResponse,
        VerifyStaffCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/staff/verify`,
          method: "POST",
          body: queryArg.staffVerificationBody,
        }),
        invalidatesTags: ["auth"],
      }),
      setPin: build.mutation<SetPinApiResponse, SetPinApiArg>({
        query: (queryArg) => ({
          url: `/auth/pin`,
          method: "POST",
          body: queryArg.setPinBody,
        }),
        invalidatesTags: ["auth"],
      }),
      unlockWithPin: build.mutation<
        UnlockWithPinApiResponse,
        UnlockWithPinApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/pin/unlock`,
          method: "POST",
          body: queryArg.pinUnlockBody,
        }),
        invalidatesTags: ["auth"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/sign-out`, method: "POST" }),
        invalidatesTags: ["auth"],
      }),
      getSubscription: build.query<
        GetSubscriptionApiResponse,
        GetSubscriptionApiArg
      >({
        query: () => ({ url: `/subscription` }),
        providesTags: ["subscription"],
      }),
      createCenter: build.mutation<CreateCenterApiResponse, CreateCenterApiArg>(
        {
          query: (queryArg) => ({
            url: `/centers`,
            method: "POST",
            body: queryArg.centerCreationBody,
          }),
          invalidatesTags: ["centerCreation"],
        },
      ),
      getCenterOverview: build.query<
        GetCenterOverviewApiResponse,
        GetCenterOverviewApiArg
      >({
        query: () => ({ url: `/center/overview` }),
        providesTags: ["center"],
      }),
      updateCenter: build.mutation<UpdateCenterApiResponse, UpdateCenterApiArg>(
        {
          query: (queryArg) => ({
            url: `/center`,
            method: "PUT",
            body: queryArg.centerSettingsBody,
          }),
          invalidatesTags: ["center"],
        },
      ),
      listImports: build.query<ListImportsApiResponse, ListImportsApiArg>({
        query: (queryArg) => ({
          url: `/imports`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["imports"],
      }),
      createImport: build.mutation<CreateImportApiResponse, CreateImportApiArg>(
        {
          query: (queryArg) => ({
            url: `/imports`,
            method: "POST",
            body: queryArg.createImportForm,
          }),
          invalidatesTags: ["imports"],
        },
      ),
      getImport: build.query<GetImportApiResponse, GetImportApiArg>({
        query: (queryArg) => ({ url: `/imports/${queryArg.id}` }),
        providesTags: ["imports"],
      }),
      deleteImport: build.mutation<DeleteImportApiResponse, DeleteImportApiArg>(
        {
          query: (queryArg) => ({
            url: `/imports/${queryArg.id}`,
            method: "DELETE",
          }),
          invalidatesTags: ["imports"],
        },
      ),
      updateImport: build.mutation<UpdateImportApiResponse, UpdateImportApiArg>(
        {
          query: (queryArg) => ({
            url: `/imports/${queryArg.id}`,
            method: "PATCH",
            body: queryArg.updateImportBody,
          }),
          invalidatesTags: ["imports"],
        },
      ),
      updateImportRow: build.mutation<
        UpdateImportRowApiResponse,
        UpdateImportRowApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/${queryArg.id}/rows/${queryArg.rowKey}`,
          method: "PATCH",
          body: queryArg.updateImportRowBody,
        }),
        invalidatesTags: ["imports"],
      }),
      confirmImport: build.mutation<
        ConfirmImportApiResponse,
        ConfirmImportApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/${queryArg.id}/confirm`,
          method: "POST",
        }),
        invalidatesTags: ["imports"],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: (queryArg) => ({
          url: `/threads/${queryArg.id}/messages`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["messages"],
      }),
      sendMessage: build.mutation<SendMessageApiResponse, SendMessageApiArg>({
        query: (queryArg) => ({
          url: `/messages`,
          method: "POST",
          body: queryArg.messageBody,
        }),
        invalidatesTags: ["messages"],
      }),
      retryMessage: build.mutation<RetryMessageApiResponse, RetryMessageApiArg>(
        {
          query: (queryArg) => ({
            url: `/messages/${queryArg.id}/retry`,
            method: "POST",
          }),
          invalidatesTags: ["messages"],
        },
      ),
      listThreads: build.query<ListThreadsApiResponse, ListThreadsApiArg>({
        query: (queryArg) => ({
          url: `/threads`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            search: queryArg.search,
            channel: queryArg.channel,
            isUnreadOnly: queryArg.isUnreadOnly,
          },
        }),
        providesTags: ["threads"],
      }),
      getThread: build.query<GetThreadApiResponse, GetThreadApiArg>({
        query: (queryArg) => ({ url: `/threads/${queryArg.id}` }),
        providesTags: ["threads"],
      }),
      markThreadRead: build.mutation<
        MarkThreadReadApiResponse,
        MarkThreadReadApiArg
      >({
        query: (queryArg) => ({
          url: `/threads/${queryArg.id}/read`,
          method: "PUT",
          body: queryArg.threadReadBody,
        }),
        invalidatesTags: ["threads"],
      }),
      getUnreadMessageCount: build.query<
        GetUnreadMessageCountApiResponse,
        GetUnreadMessageCountApiArg
      >({
        query: () => ({ url: `/unread-message-count` }),
        providesTags: ["threads"],
      }),
      listMessageRecipients: build.query<
        ListMessageRecipientsApiResponse,
        ListMessageRecipientsApiArg
      >({
        query: () => ({ url: `/message-recipients` }),
        providesTags: ["threads"],
      }),
      listUnacknowledgedNotifications: build.query<
        ListUnacknowledgedNotificationsApiResponse,
        ListUnacknowledgedNotificationsApiArg
      >({
        query: () => ({ url: `/notifications/unacknowledged` }),
        providesTags: ["notifications"],
      }),
      acknowledgeNotifications: build.mutation<
        AcknowledgeNotificationsApiResponse,
        AcknowledgeNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/acknowledge`,
          method: "POST",
          body: queryArg.notificationIdsBody,
        }),
        invalidatesTags: ["notifications"],
      }),
      getAttendanceReport: build.query<
        GetAttendanceReportApiResponse,
        GetAttendanceReportApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/attendance`,
          params: {
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
          },
        }),
        providesTags: ["reports"],
      }),
      exportAttendanceReport: build.query<
        ExportAttendanceReportApiResponse,
        ExportAttendanceReportApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/attendance/export`,
          params: {
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
          },
        }),
        providesTags: ["reports"],
      }),
      inviteGuardian: build.mutation<
        InviteGuardianApiResponse,
        InviteGuardianApiArg
      >({
        query: (queryArg) => ({
          url: `/guardians/${queryArg.id}/invite`,
          method: "POST",
        }),
        invalidatesTags: ["guardianInvites"],
      }),
      revokeGuardianInvite: build.mutation<
        RevokeGuardianInviteApiResponse,
        RevokeGuardianInviteApiArg
      >({
        query: (queryArg) => ({
          url: `/guardians/${queryArg.id}/invite`,
          method: "DELETE",
        }),
        invalidatesTags: ["guardianInvites"],
      }),
      getInviteText: build.query<GetInviteTextApiResponse, GetInviteTextApiArg>(
        {
          query: (queryArg) => ({
            url: `/guardians/${queryArg.id}/invite-text`,
          }),
          providesTags: ["guardianInvites"],
        },
      ),
      previewBulkInvite: build.query<
        PreviewBulkInviteApiResponse,
        PreviewBulkInviteApiArg
      >({
        query: () => ({ url: `/bulk-invite` }),
        providesTags: ["guardianInvites"],
      }),
      inviteAllGuardians: build.mutation<
        InviteAllGuardiansApiResponse,
        InviteAllGuardiansApiArg
      >({
        query: () => ({ url: `/bulk-invite`, method: "POST" }),
        invalidatesTags: ["guardianInvites"],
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
      deleteStudent: build.mutation<
        DeleteStudentApiResponse,
        DeleteStudentApiArg
      >({
        query: (queryArg) => ({
          url: `/students/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["students"],
      }),
      updateStudent: build.mutation<
        UpdateStudentApiResponse,
        UpdateStudentApiArg
      >({
        query: (queryArg) => ({
          url: `/students/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.updateStudentBody,
        }),
        invalidatesTags: ["students"],
      }),
      addGuardian: build.mutation<AddGuardianApiResponse, AddGuardianApiArg>({
        query: (queryArg) => ({
          url: `/students/${queryArg.id}/guardians`,
          method: "POST",
          body: queryArg.addGuardianBody,
        }),
        invalidatesTags: ["students"],
      }),
      updateGuardian: build.mutation<
        UpdateGuardianApiResponse,
        UpdateGuardianApiArg
      >({
        query: (queryArg) => ({
          url: `/guardians/${queryArg.id}`,
          method: "PUT",
          body: queryArg.guardianBody,
        }),
        invalidatesTags: ["students"],
      }),
      unlinkGuardian: build.mutation<
        UnlinkGuardianApiResponse,
        UnlinkGuardianApiArg
      >({
        query: (queryArg) => ({
          url: `/students/${queryArg.id}/guardians/${queryArg.guardianId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["students"],
      }),
      setPickupRestriction: build.mutation<
        SetPickupRestrictionApiResponse,
        SetPickupRestrictionApiArg
      >({
        query: (queryArg) => ({
          url: `/students/${queryArg.id}/pickup-restriction`,
          method: "PUT",
          body: queryArg.pickupRestrictionBody,
        }),
        invalidatesTags: ["students"],
      }),
      addPickupContact: build.mutation<
        AddPickupContactApiResponse,
        AddPickupContactApiArg
      >({
        query: (queryArg) => ({
          url: `/students/${queryArg.id}/pickup-contacts`,
          method: "POST",
          body: queryArg.addPickupContactBody,
        }),
        invalidatesTags: ["students"],
      }),
      updatePickupContact: build.mutation<
        UpdatePickupContactApiResponse,
        UpdatePickupContactApiArg
      >({
        query: (queryArg) => ({
          url: `/students/${queryArg.id}/pickup-contacts/${queryArg.contactId}`,
          method: "PUT",
          body: queryArg.pickupContactBody,
        }),
        invalidatesTags: ["students"],
      }),
      deletePickupContact: build.mutation<
        DeletePickupContactApiResponse,
        DeletePickupContactApiArg
      >({
        query: (queryArg) => ({
          url: `/students/${queryArg.id}/pickup-contacts/${queryArg.contactId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["students"],
      }),
      reportAbsences: build.mutation<
        ReportAbsencesApiResponse,
        ReportAbsencesApiArg
      >({
        query: (queryArg) => ({
          url: `/students/${queryArg.id}/reported-absences`,
          method: "POST",
          body: queryArg.reportAbsencesBody,
        }),
        invalidatesTags: ["absences"],
      }),
      deleteReportedAbsence: build.mutation<
        DeleteReportedAbsenceApiResponse,
        DeleteReportedAbsenceApiArg
      >({
        query: (queryArg) => ({
          url: `/reported-absences/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["absences"],
      }),
      listClosures: build.query<ListClosuresApiResponse, ListClosuresApiArg>({
        query: () => ({ url: `/closures` }),
        providesTags: ["closures"],
      }),
      createClosure: build.mutation<
        CreateClosureApiResponse,
        CreateClosureApiArg
      >({
        query: (queryArg) => ({
          url: `/closures`,
          method: "POST",
          body: queryArg.createClosureBody,
        }),
        invalidatesTags: ["closures"],
      }),
      updateClosure: build.mutation<
        UpdateClosureApiResponse,
        UpdateClosureApiArg
      >({
        query: (queryArg) => ({
          url: `/closures/${queryArg.id}`,
          method: "PUT",
          body: queryArg.closureBody,
        }),
        invalidatesTags: ["closures"],
      }),
      deleteClosure: build.mutation<
        DeleteClosureApiResponse,
        DeleteClosureApiArg
      >({
        query: (queryArg) => ({
          url: `/closures/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["closures"],
      }),
      listStudentSchedules: build.query<
        ListStudentSchedulesApiResponse,
        ListStudentSchedulesApiArg
      >({
        query: () => ({ url: `/student-schedules` }),
        providesTags: ["enrollments"],
      }),
      listStudentEnrollments: build.query<
        ListStudentEnrollmentsApiResponse,
        ListStudentEnrollmentsApiArg
      >({
        query: (queryArg) => ({ url: `/students/${queryArg.id}/enrollments` }),
        providesTags: ["enrollments"],
      }),
      enrollStudent: build.mutation<
        EnrollStudentApiResponse,
        EnrollStudentApiArg
      >({
        query: (queryArg) => ({
          url: `/students/${queryArg.id}/enrollments/${queryArg.slotId}`,
          method: "PUT",
          body: queryArg.enrollStudentBody,
        }),
        invalidatesTags: ["enrollments"],
      }),
      unenrollStudent: build.mutation<
        UnenrollStudentApiResponse,
        UnenrollStudentApiArg
      >({
        query: (queryArg) => ({
          url: `/students/${queryArg.id}/enrollments/${queryArg.slotId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["enrollments"],
      }),
      listSwitchOptions: build.query<
        ListSwitchOptionsApiResponse,
        ListSwitchOptionsApiArg
      >({
        query: (queryArg) => ({
          url: `/students/${queryArg.id}/switch-options`,
          params: {
            fromSlotId: queryArg.fromSlotId,
            startsOn: queryArg.startsOn,
          },
        }),
        providesTags: ["scheduleRequests"],
      }),
      listScheduleRequests: build.query<
        ListScheduleRequestsApiResponse,
        ListScheduleRequestsApiArg
      >({
        query: (queryArg) => ({
          url: `/schedule-requests`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            excludePending: queryArg.excludePending,
          },
        }),
        providesTags: ["scheduleRequests"],
      }),
      createScheduleRequest: build.mutation<
        CreateScheduleRequestApiResponse,
        CreateScheduleRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/schedule-requests`,
          method: "POST",
          body: queryArg.createScheduleRequestBody,
        }),
        invalidatesTags: ["scheduleRequests"],
      }),
      listPendingScheduleRequests: build.query<
        ListPendingScheduleRequestsApiResponse,
        ListPendingScheduleRequestsApiArg
      >({
        query: () => ({ url: `/schedule-requests/pending` }),
        providesTags: ["scheduleRequests"],
      }),
      approveScheduleRequest: build.mutation<
        ApproveScheduleRequestApiResponse,
        ApproveScheduleRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/schedule-requests/${queryArg.id}/approve`,
          method: "POST",
        }),
        invalidatesTags: ["scheduleRequests"],
      }),
      declineScheduleRequest: build.mutation<
        DeclineScheduleRequestApiResponse,
        DeclineScheduleRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/schedule-requests/${queryArg.id}/decline`,
          method: "POST",
          body: queryArg.declineScheduleRequestBody,
        }),
        invalidatesTags: ["scheduleRequests"],
      }),
      withdrawScheduleRequest: build.mutation<
        WithdrawScheduleRequestApiResponse,
        WithdrawScheduleRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/schedule-requests/${queryArg.id}/withdraw`,
          method: "POST",
        }),
        invalidatesTags: ["scheduleRequests"],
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
      getSlot: build.query<GetSlotApiResponse, GetSlotApiArg>({
        query: (queryArg) => ({ url: `/slots/${queryArg.id}` }),
        providesTags: ["slots"],
      }),
      updateSlot: build.mutation<UpdateSlotApiResponse, UpdateSlotApiArg>({
        query: (queryArg) => ({
          url: `/slots/${queryArg.id}`,
          method: "PUT",
          body: queryArg.updateSlotBody,
        }),
        invalidatesTags: ["slots"],
      }),
      deleteSlot: build.mutation<DeleteSlotApiResponse, DeleteSlotApiArg>({
        query: (queryArg) => ({
          url: `/slots/${queryArg.id}`,
          method: "DELETE",
          params: {
            unenrollStudents: queryArg.unenrollStudents,
          },
        }),
        invalidatesTags: ["slots"],
      }),
      createSlotBatch: build.mutation<
        CreateSlotBatchApiResponse,
        CreateSlotBatchApiArg
      >({
        query: (queryArg) => ({
          url: `/slot-batches`,
          method: "POST",
          body: queryArg.createSlotBatchBody,
        }),
        invalidatesTags: ["slots"],
      }),
      listStaffMembers: build.query<
        ListStaffMembersApiResponse,
        ListStaffMembersApiArg
      >({
        query: () => ({ url: `/staff-members` }),
        providesTags: ["staffMembers"],
      }),
      createStaffMember: build.mutation<
        CreateStaffMemberApiResponse,
        CreateStaffMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/staff-members`,
          method: "POST",
          body: queryArg.createStaffMemberBody,
        }),
        invalidatesTags: ["staffMembers"],
      }),
      updateStaffMember: build.mutation<
        UpdateStaffMemberApiResponse,
        UpdateStaffMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/staff-members/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.updateStaffMemberBody,
        }),
        invalidatesTags: ["staffMembers"],
      }),
      resendStaffInvite: build.mutation<
        ResendStaffInviteApiResponse,
        ResendStaffInviteApiArg
      >({
        query: (queryArg) => ({
          url: `/staff-members/${queryArg.id}/invite`,
          method: "POST",
        }),
        invalidatesTags: ["staffMembers"],
      }),
      deactivateStaffMember: build.mutation<
        DeactivateStaffMemberApiResponse,
        DeactivateStaffMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/staff-members/${queryArg.id}/deactivate`,
          method: "POST",
        }),
        invalidatesTags: ["staffMembers"],
      }),
      reactivateStaffMember: build.mutation<
        ReactivateStaffMemberApiResponse,
        ReactivateStaffMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/staff-members/${queryArg.id}/reactivate`,
          method: "POST",
        }),
        invalidatesTags: ["staffMembers"],
      }),
      listAvailability: build.query<
        ListAvailabilityApiResponse,
        ListAvailabilityApiArg
      >({
        query: () => ({ url: `/availability` }),
        providesTags: ["availability"],
      }),
      replaceAvailability: build.mutation<
        ReplaceAvailabilityApiResponse,
        ReplaceAvailabilityApiArg
      >({
        query: (queryArg) => ({
          url: `/me/availability`,
          method: "PUT",
          body: queryArg.replaceAvailabilityBody,
        }),
        invalidatesTags: ["availability"],
      }),
      listCertifications: build.query<
        ListCertificationsApiResponse,
        ListCertificationsApiArg
      >({
        query: () => ({ url: `/certifications` }),
        providesTags: ["certifications"],
      }),
      createCertification: build.mutation<
        CreateCertificationApiResponse,
        CreateCertificationApiArg
      >({
        query: (queryArg) => ({
          url: `/certifications`,
          method: "POST",
          body: queryArg.createCertificationForm,
        }),
        invalidatesTags: ["certifications"],
      }),
      updateCertification: build.mutation<
        UpdateCertificationApiResponse,
        UpdateCertificationApiArg
      >({
        query: (queryArg) => ({
          url: `/certifications/${queryArg.id}`,
          method: "PUT",
          body: queryArg.updateCertificationForm,
        }),
        invalidatesTags: ["certifications"],
      }),
      deleteCertification: build.mutation<
        DeleteCertificationApiResponse,
        DeleteCertificationApiArg
      >({
        query: (queryArg) => ({
          url: `/certifications/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["certifications"],
      }),
      getCertificationPhoto: build.query<
        GetCertificationPhotoApiResponse,
        GetCertificationPhotoApiArg
      >({
        query: (queryArg) => ({ url: `/certification-photos/${queryArg.id}` }),
        providesTags: ["certifications"],
      }),
      listOpenCoverRequests: build.query<
        ListOpenCoverRequestsApiResponse,
        ListOpenCoverRequestsApiArg
      >({
        query: () => ({ url: `/cover-requests` }),
        providesTags: ["coverRequests"],
      }),
      createCoverRequest: build.mutation<
        CreateCoverRequestApiResponse,
        CreateCoverRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/cover-requests`,
          method: "POST",
          body: queryArg.createCoverRequestBody,
        }),
        invalidatesTags: ["coverRequests"],
      }),
      takeCoverRequest: build.mutation<
        TakeCoverRequestApiResponse,
        TakeCoverRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/cover-requests/${queryArg.id}/take`,
          method: "POST",
        }),
        invalidatesTags: ["coverRequests"],
      }),
      cancelCoverRequest: build.mutation<
        CancelCoverRequestApiResponse,
        CancelCoverRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/cover-requests/${queryArg.id}/cancel`,
          method: "POST",
        }),
        invalidatesTags: ["coverRequests"],
      }),
      listTeamPosts: build.query<ListTeamPostsApiResponse, ListTeamPostsApiArg>(
        {
          query: (queryArg) => ({
            url: `/team-posts`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ["teamPosts"],
        },
      ),
      createTeamPost: build.mutation<
        CreateTeamPostApiResponse,
        CreateTeamPostApiArg
      >({
        query: (queryArg) => ({
          url: `/team-posts`,
          method: "POST",
          body: queryArg.createTeamPostBody,
        }),
        invalidatesTags: ["teamPosts"],
      }),
      deleteTeamPost: build.mutation<
        DeleteTeamPostApiResponse,
        DeleteTeamPostApiArg
      >({
        query: (queryArg) => ({
          url: `/team-posts/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["teamPosts"],
      }),
      listShifts: build.query<ListShiftsApiResponse, ListShiftsApiArg>({
        query: (queryArg) => ({
          url: `/shifts`,
          params: {
            startsOn: queryArg.startsOn,
          },
        }),
        providesTags: ["shifts"],
      }),
      createShift: build.mutation<CreateShiftApiResponse, CreateShiftApiArg>({
        query: (queryArg) => ({
          url: `/shifts`,
          method: "POST",
          body: queryArg.createShiftBody,
        }),
        invalidatesTags: ["shifts"],
      }),
      listOwnShifts: build.query<ListOwnShiftsApiResponse, ListOwnShiftsApiArg>(
        {
          query: () => ({ url: `/me/shifts` }),
          providesTags: ["shifts"],
        },
      ),
      listShiftConflicts: build.query<
        ListShiftConflictsApiResponse,
        ListShiftConflictsApiArg
      >({
        query: (queryArg) => ({
          url: `/shift-conflicts`,
          params: {
            staffId: queryArg.staffId,
            start: queryArg.start,
            end: queryArg.end,
            repeatUntil: queryArg.repeatUntil,
            idempotencyKey: queryArg.idempotencyKey,
            shiftId: queryArg.shiftId,
            includesFollowing: queryArg.includesFollowing,
          },
        }),
        providesTags: ["shifts"],
      }),
      updateShift: build.mutation<UpdateShiftApiResponse, UpdateShiftApiArg>({
        query: (queryArg) => ({
          url: `/shifts/${queryArg.id}`,
          method: "PUT",
          body: queryArg.updateShiftBody,
        }),
        invalidatesTags: ["shifts"],
      }),
      deleteShift: build.mutation<DeleteShiftApiResponse, DeleteShiftApiArg>({
        query: (queryArg) => ({
          url: `/shifts/${queryArg.id}`,
          method: "DELETE",
          params: {
            includesFollowing: queryArg.includesFollowing,
          },
        }),
        invalidatesTags: ["shifts"],
      }),
      listTimeOff: build.query<ListTimeOffApiResponse, ListTimeOffApiArg>({
        query: () => ({ url: `/time-off` }),
        providesTags: ["timeOff"],
      }),
      createTimeOff: build.mutation<
        CreateTimeOffApiResponse,
        CreateTimeOffApiArg
      >({
        query: (queryArg) => ({
          url: `/time-off`,
          method: "POST",
          body: queryArg.createTimeOffBody,
        }),
        invalidatesTags: ["timeOff"],
      }),
      withdrawTimeOff: build.mutation<
        WithdrawTimeOffApiResponse,
        WithdrawTimeOffApiArg
      >({
        query: (queryArg) => ({
          url: `/time-off/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["timeOff"],
      }),
      approveTimeOff: build.mutation<
        ApproveTimeOffApiResponse,
        ApproveTimeOffApiArg
      >({
        query: (queryArg) => ({
          url: `/time-off/${queryArg.id}/approve`,
          method: "POST",
          body: queryArg.approveTimeOffBody,
        }),
        invalidatesTags: ["timeOff"],
      }),
      declineTimeOff: build.mutation<
        DeclineTimeOffApiResponse,
        DeclineTimeOffApiArg
      >({
        query: (queryArg) => ({
          url: `/time-off/${queryArg.id}/decline`,
          method: "POST",
        }),
        invalidatesTags: ["timeOff"],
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
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  currentPinBody: CurrentPinBody;
};
export type ListDevicesApiResponse = /** status 200 OK */ DeviceListSchema;
export type ListDevicesApiArg = void;
export type SignOutDeviceApiResponse = unknown;
export type SignOutDeviceApiArg = {
  id: string;
};
export type DeclineInviteApiResponse = unknown;
export type DeclineInviteApiArg = {
  id: string;
};
export type GetAccountSettingsApiResponse =
  /** status 200 OK */ AccountSettingsSchema;
export type GetAccountSettingsApiArg = void;
export type SetNotificationPreferenceApiResponse = unknown;
export type SetNotificationPreferenceApiArg = {
  category: NotificationCategory;
  preferenceBody: PreferenceBody;
};
export type SetSmsOptInApiResponse = unknown;
export type SetSmsOptInApiArg = {
  preferenceBody: PreferenceBody;
};
export type SetLocaleApiResponse = unknown;
export type SetLocaleApiArg = {
  localeBody: LocaleBody;
};
export type RequestContactEmailCodeApiResponse =
  /** status 202 Accepted */ CodeSentSchema;
export type RequestContactEmailCodeApiArg = {
  contactEmailBody: ContactEmailBody;
};
export type ConfirmContactEmailApiResponse = unknown;
export type ConfirmContactEmailApiArg = {
  contactEmailConfirmationBody: ContactEmailConfirmationBody;
};
export type RemoveContactEmailApiResponse = unknown;
export type RemoveContactEmailApiArg = void;
export type GetUnlockMethodsApiResponse =
  /** status 200 OK */ UnlockMethodsSchema;
export type GetUnlockMethodsApiArg = void;
export type RegisterBiometricKeyApiResponse = unknown;
export type RegisterBiometricKeyApiArg = {
  biometricKeyBody: BiometricKeyBody;
};
export type RemoveBiometricKeyApiResponse = unknown;
export type RemoveBiometricKeyApiArg = void;
export type StartPasskeyRegistrationApiResponse =
  /** status 200 OK */ PasskeyCreationOptionsSchema;
export type StartPasskeyRegistrationApiArg = {
  currentPinBody: CurrentPinBody;
};
export type RegisterPasskeyApiResponse =
  /** status 201 Created */ PasskeySchema;
export type RegisterPasskeyApiArg = {
  passkeyAttestationBody: PasskeyAttestationBody;
};
export type RemovePasskeyApiResponse = unknown;
export type RemovePasskeyApiArg = {
  id: string;
};
export type StartBiometricUnlockApiResponse =
  /** status 200 OK */ BiometricChallengeSchema;
export type StartBiometricUnlockApiArg = void;
export type VerifyBiometricSignatureApiResponse =
  /** status 200 OK */ ProfileSchema;
export type VerifyBiometricSignatureApiArg = {
  biometricSignatureBody: BiometricSignatureBody;
};
export type StartPasskeyUnlockApiResponse =
  /** status 200 OK */ PasskeyRequestOptionsSchema;
export type StartPasskeyUnlockApiArg = void;
export type VerifyPasskeyAssertionApiResponse =
  /** status 200 OK */ ProfileSchema;
export type VerifyPasskeyAssertionApiArg = {
  passkeyAssertionBody: PasskeyAssertionBody;
};
export type ListAnnouncementsApiResponse =
  /** status 200 OK */ AnnouncementPageSchema;
export type ListAnnouncementsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateAnnouncementApiResponse =
  /** status 201 Created */ AnnouncementSchema;
export type CreateAnnouncementApiArg = {
  newAnnouncementBody: NewAnnouncementBody;
};
export type GetAnnouncementApiResponse =
  /** status 200 OK */ AnnouncementSchema;
export type GetAnnouncementApiArg = {
  id: string;
};
export type UpdateAnnouncementApiResponse =
  /** status 200 OK */ AnnouncementSchema;
export type UpdateAnnouncementApiArg = {
  id: string;
  announcementBody: AnnouncementBody;
};
export type DeleteAnnouncementApiResponse = unknown;
export type DeleteAnnouncementApiArg = {
  id: string;
};
export type MarkAnnouncementReadApiResponse = unknown;
export type MarkAnnouncementReadApiArg = {
  id: string;
};
export type GetUnreadAnnouncementCountApiResponse =
  /** status 200 OK */ UnreadAnnouncementCountSchema;
export type GetUnreadAnnouncementCountApiArg = void;
export type GetHealthApiResponse = /** status 200 OK */ HealthSchema;
export type GetHealthApiArg = void;
export type SyncAttendanceEventsApiResponse =
  /** status 200 OK */ AttendanceSyncSchema;
export type SyncAttendanceEventsApiArg = {
  attendanceEventBatchBody: AttendanceEventBatchBody;
};
export type GetTodayAttendanceApiResponse =
  /** status 200 OK */ TodayAttendanceSchema;
export type GetTodayAttendanceApiArg = void;
export type ListAttendanceDaysApiResponse =
  /** status 200 OK */ AttendanceDaysSchema;
export type ListAttendanceDaysApiArg = {
  dayCount?: number;
};
export type ListStudentAttendanceApiResponse =
  /** status 200 OK */ AttendancePageSchema;
export type ListStudentAttendanceApiArg = {
  id: string;
  cursor?: string | null;
  limit?: number;
  beforeDate?: string | null;
  /** Adds those within the page's dates, beyond limit. */
  includeReportedAbsences?: boolean;
};
export type SetParentSignalApiResponse =
  /** status 200 OK */ SignaledAttendanceSchema;
export type SetParentSignalApiArg = {
  id: string;
  signalBody: SignalBody;
};
export type GetProfileApiResponse = /** status 200 OK */ ProfileSchema;
export type GetProfileApiArg = void;
export type SwitchCenterApiResponse = /** status 200 OK */ ProfileSchema;
export type SwitchCenterApiArg = {
  centerSwitchBody: CenterSwitchBody;
};
export type ListMembershipsApiResponse =
  /** status 200 OK */ MembershipListSchema;
export type ListMembershipsApiArg = void;
export type AcceptInviteApiResponse = unknown;
export type AcceptInviteApiArg = {
  id: string;
};
export type RequestPhoneCodeApiResponse =
  /** status 202 Accepted */ CodeSentSchema;
export type RequestPhoneCodeApiArg = {
  phoneCodeBody: PhoneCodeBody;
};
export type VerifyPhoneCodeApiResponse =
  /** status 200 OK */ VerificationSchema;
export type VerifyPhoneCodeApiArg = {
  phoneVerificationBody: PhoneVerificationBody;
};
export type RequestStaffCodeApiResponse =
  /** status 202 Accepted */ CodeSentSchema;
export type RequestStaffCodeApiArg = {
  staffCodeBody: StaffCodeBody;
};
export type VerifyStaffCodeApiResponse =
  /** status 200 OK */ VerificationSchema;
export type VerifyStaffCodeApiArg = {
  staffVerificationBody: StaffVerificationBody;
};
export type SetPinApiResponse = /** status 200 OK */ ProfileSchema;
export type SetPinApiArg = {
  setPinBody: SetPinBody;
};
export type UnlockWithPinApiResponse = /** status 200 OK */ ProfileSchema;
export type UnlockWithPinApiArg = {
  pinUnlockBody: PinUnlockBody;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetSubscriptionApiResponse =
  /** status 200 OK */ SubscriptionSchema;
export type GetSubscriptionApiArg = void;
export type CreateCenterApiResponse = /** status 201 Created */ CenterSchema;
export type CreateCenterApiArg = {
  centerCreationBody: CenterCreationBody;
};
export type GetCenterOverviewApiResponse =
  /** status 200 OK */ CenterOverviewSchema;
export type GetCenterOverviewApiArg = void;
export type UpdateCenterApiResponse = /** status 200 OK */ CenterSchema;
export type UpdateCenterApiArg = {
  centerSettingsBody: CenterSettingsBody;
};
export type ListImportsApiResponse = /** status 200 OK */ ImportListSchema;
export type ListImportsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateImportApiResponse = /** status 201 Created */ ImportJobSchema;
export type CreateImportApiArg = {
  createImportForm: CreateImportForm;
};
export type GetImportApiResponse = /** status 200 OK */ ImportJobSchema;
export type GetImportApiArg = {
  id: string;
};
export type DeleteImportApiResponse = unknown;
export type DeleteImportApiArg = {
  id: string;
};
export type UpdateImportApiResponse = /** status 200 OK */ ImportJobSchema;
export type UpdateImportApiArg = {
  id: string;
  updateImportBody: UpdateImportBody;
};
export type UpdateImportRowApiResponse =
  /** status 200 OK */ ImportRowUpdateSchema;
export type UpdateImportRowApiArg = {
  id: string;
  rowKey: string;
  updateImportRowBody: UpdateImportRowBody;
};
export type ConfirmImportApiResponse = /** status 200 OK */ ImportSummarySchema;
export type ConfirmImportApiArg = {
  id: string;
};
export type ListMessagesApiResponse = /** status 200 OK */ MessagePageSchema;
export type ListMessagesApiArg = {
  id: string;
  cursor?: string | null;
  limit?: number;
};
export type SendMessageApiResponse = /** status 201 Created */ MessageSchema;
export type SendMessageApiArg = {
  messageBody: MessageBody;
};
export type RetryMessageApiResponse = /** status 200 OK */ MessageSchema;
export type RetryMessageApiArg = {
  id: string;
};
export type ListThreadsApiResponse = /** status 200 OK */ ThreadPageSchema;
export type ListThreadsApiArg = {
  cursor?: string | null;
  limit?: number;
  search?: string;
  channel?: MessageChannel | null;
  isUnreadOnly?: boolean;
};
export type GetThreadApiResponse = /** status 200 OK */ ThreadSchema;
export type GetThreadApiArg = {
  id: string;
};
export type MarkThreadReadApiResponse = unknown;
export type MarkThreadReadApiArg = {
  id: string;
  threadReadBody: ThreadReadBody;
};
export type GetUnreadMessageCountApiResponse =
  /** status 200 OK */ UnreadMessageCountSchema;
export type GetUnreadMessageCountApiArg = void;
export type ListMessageRecipientsApiResponse =
  /** status 200 OK */ MessageRecipientListSchema;
export type ListMessageRecipientsApiArg = void;
export type ListUnacknowledgedNotificationsApiResponse =
  /** status 200 OK */ NotificationListSchema;
export type ListUnacknowledgedNotificationsApiArg = void;
export type AcknowledgeNotificationsApiResponse = unknown;
export type AcknowledgeNotificationsApiArg = {
  notificationIdsBody: NotificationIdsBody;
};
export type GetAttendanceReportApiResponse =
  /** status 200 OK */ AttendanceReportSchema;
export type GetAttendanceReportApiArg = {
  fromDate: string;
  toDate: string;
};
export type ExportAttendanceReportApiResponse =
  /** status 200 OK */ ReportFileSchema;
export type ExportAttendanceReportApiArg = {
  fromDate: string;
  toDate: string;
};
export type InviteGuardianApiResponse = /** status 200 OK */ GuardianSchema;
export type InviteGuardianApiArg = {
  id: string;
};
export type RevokeGuardianInviteApiResponse =
  /** status 200 OK */ GuardianSchema;
export type RevokeGuardianInviteApiArg = {
  id: string;
};
export type GetInviteTextApiResponse = /** status 200 OK */ InviteTextSchema;
export type GetInviteTextApiArg = {
  id: string;
};
export type PreviewBulkInviteApiResponse =
  /** status 200 OK */ BulkInvitePreviewSchema;
export type PreviewBulkInviteApiArg = void;
export type InviteAllGuardiansApiResponse =
  /** status 200 OK */ BulkInviteResultSchema;
export type InviteAllGuardiansApiArg = void;
export type ListStudentsApiResponse = /** status 200 OK */ StudentListSchema;
export type ListStudentsApiArg = void;
export type CreateStudentApiResponse = /** status 201 Created */ StudentSchema;
export type CreateStudentApiArg = {
  createStudentBody: CreateStudentBody;
};
export type DeleteStudentApiResponse = unknown;
export type DeleteStudentApiArg = {
  id: string;
};
export type UpdateStudentApiResponse = /** status 200 OK */ StudentSchema;
export type UpdateStudentApiArg = {
  id: string;
  updateStudentBody: UpdateStudentBody;
};
export type AddGuardianApiResponse = /** status 201 Created */ StudentSchema;
export type AddGuardianApiArg = {
  id: string;
  addGuardianBody: AddGuardianBody;
};
export type UpdateGuardianApiResponse = /** status 200 OK */ GuardianSchema;
export type UpdateGuardianApiArg = {
  id: string;
  guardianBody: GuardianBody;
};
export type UnlinkGuardianApiResponse = /** status 200 OK */ StudentSchema;
export type UnlinkGuardianApiArg = {
  id: string;
  guardianId: string;
};
export type SetPickupRestrictionApiResponse =
  /** status 200 OK */ StudentSchema;
export type SetPickupRestrictionApiArg = {
  id: string;
  pickupRestrictionBody: PickupRestrictionBody;
};
export type AddPickupContactApiResponse =
  /** status 201 Created */ StudentSchema;
export type AddPickupContactApiArg = {
  id: string;
  addPickupContactBody: AddPickupContactBody;
};
export type UpdatePickupContactApiResponse = /** status 200 OK */ StudentSchema;
export type UpdatePickupContactApiArg = {
  id: string;
  contactId: string;
  pickupContactBody: PickupContactBody;
};
export type DeletePickupContactApiResponse = /** status 200 OK */ StudentSchema;
export type DeletePickupContactApiArg = {
  id: string;
  contactId: string;
};
export type ReportAbsencesApiResponse =
  /** status 201 Created */ ReportedAbsenceListSchema;
export type ReportAbsencesApiArg = {
  id: string;
  reportAbsencesBody: ReportAbsencesBody;
};
export type DeleteReportedAbsenceApiResponse = unknown;
export type DeleteReportedAbsenceApiArg = {
  id: string;
};
export type ListClosuresApiResponse = /** status 200 OK */ ClosureListSchema;
export type ListClosuresApiArg = void;
export type CreateClosureApiResponse = /** status 201 Created */ ClosureSchema;
export type CreateClosureApiArg = {
  createClosureBody: CreateClosureBody;
};
export type UpdateClosureApiResponse = /** status 200 OK */ ClosureSchema;
export type UpdateClosureApiArg = {
  id: string;
  closureBody: ClosureBody;
};
export type DeleteClosureApiResponse = unknown;
export type DeleteClosureApiArg = {
  id: string;
};
export type ListStudentSchedulesApiResponse =
  /** status 200 OK */ StudentScheduleListSchema;
export type ListStudentSchedulesApiArg = void;
export type ListStudentEnrollmentsApiResponse =
  /** status 200 OK */ StudentEnrollmentListSchema;
export type ListStudentEnrollmentsApiArg = {
  id: string;
};
export type EnrollStudentApiResponse = unknown;
export type EnrollStudentApiArg = {
  id: string;
  slotId: string;
  enrollStudentBody: EnrollStudentBody;
};
export type UnenrollStudentApiResponse = unknown;
export type UnenrollStudentApiArg = {
  id: string;
  slotId: string;
};
export type ListSwitchOptionsApiResponse = /** status 200 OK */ SlotListSchema;
export type ListSwitchOptionsApiArg = {
  id: string;
  fromSlotId: string;
  startsOn?: string | null;
};
export type ListScheduleRequestsApiResponse =
  /** status 200 OK */ ScheduleRequestPageSchema;
export type ListScheduleRequestsApiArg = {
  cursor?: string | null;
  limit?: number;
  excludePending?: boolean;
};
export type CreateScheduleRequestApiResponse =
  /** status 201 Created */ ScheduleRequestSchema;
export type CreateScheduleRequestApiArg = {
  createScheduleRequestBody: CreateScheduleRequestBody;
};
export type ListPendingScheduleRequestsApiResponse =
  /** status 200 OK */ PendingScheduleRequestListSchema;
export type ListPendingScheduleRequestsApiArg = void;
export type ApproveScheduleRequestApiResponse =
  /** status 200 OK */ ScheduleRequestSchema;
export type ApproveScheduleRequestApiArg = {
  id: string;
};
export type DeclineScheduleRequestApiResponse =
  /** status 200 OK */ ScheduleRequestSchema;
export type DeclineScheduleRequestApiArg = {
  id: string;
  declineScheduleRequestBody: DeclineScheduleRequestBody;
};
export type WithdrawScheduleRequestApiResponse =
  /** status 200 OK */ ScheduleRequestSchema;
export type WithdrawScheduleRequestApiArg = {
  id: string;
};
export type ListSlotsApiResponse = /** status 200 OK */ SlotListSchema;
export type ListSlotsApiArg = void;
export type CreateSlotApiResponse = /** status 201 Created */ SlotSeatsSchema;
export type CreateSlotApiArg = {
  createSlotBody: CreateSlotBody;
};
export type GetSlotApiResponse = /** status 200 OK */ SlotDetailSchema;
export type GetSlotApiArg = {
  id: string;
};
export type UpdateSlotApiResponse = /** status 200 OK */ SlotSchema;
export type UpdateSlotApiArg = {
  id: string;
  updateSlotBody: UpdateSlotBody;
};
export type DeleteSlotApiResponse = unknown;
export type DeleteSlotApiArg = {
  id: string;
  unenrollStudents?: boolean;
};
export type CreateSlotBatchApiResponse =
  /** status 201 Created */ SlotListSchema;
export type CreateSlotBatchApiArg = {
  createSlotBatchBody: CreateSlotBatchBody;
};
export type ListStaffMembersApiResponse =
  /** status 200 OK */ StaffMemberListSchema;
export type ListStaffMembersApiArg = void;
export type CreateStaffMemberApiResponse =
  /** status 201 Created */ StaffMemberSchema;
export type CreateStaffMemberApiArg = {
  createStaffMemberBody: CreateStaffMemberBody;
};
export type UpdateStaffMemberApiResponse =
  /** status 200 OK */ StaffMemberSchema;
export type UpdateStaffMemberApiArg = {
  id: string;
  updateStaffMemberBody: UpdateStaffMemberBody;
};
export type ResendStaffInviteApiResponse =
  /** status 200 OK */ StaffMemberSchema;
export type ResendStaffInviteApiArg = {
  id: string;
};
export type DeactivateStaffMemberApiResponse =
  /** status 200 OK */ StaffMemberSchema;
export type DeactivateStaffMemberApiArg = {
  id: string;
};
export type ReactivateStaffMemberApiResponse =
  /** status 200 OK */ StaffMemberSchema;
export type ReactivateStaffMemberApiArg = {
  id: string;
};
export type ListAvailabilityApiResponse =
  /** status 200 OK */ AvailabilityListSchema;
export type ListAvailabilityApiArg = void;
export type ReplaceAvailabilityApiResponse =
  /** status 200 OK */ AvailabilityListSchema;
export type ReplaceAvailabilityApiArg = {
  replaceAvailabilityBody: ReplaceAvailabilityBody;
};
export type ListCertificationsApiResponse =
  /** status 200 OK */ CertificationListSchema;
export type ListCertificationsApiArg = void;
export type CreateCertificationApiResponse =
  /** status 201 Created */ CertificationSchema;
export type CreateCertificationApiArg = {
  createCertificationForm: CreateCertificationForm;
};
export type UpdateCertificationApiResponse =
  /** status 200 OK */ CertificationSchema;
export type UpdateCertificationApiArg = {
  id: string;
  updateCertificationForm: UpdateCertificationForm;
};
export type DeleteCertificationApiResponse = unknown;
export type DeleteCertificationApiArg = {
  id: string;
};
export type GetCertificationPhotoApiResponse = /** status 200 OK */ string;
export type GetCertificationPhotoApiArg = {
  id: string;
};
export type ListOpenCoverRequestsApiResponse =
  /** status 200 OK */ CoverRequestListSchema;
export type ListOpenCoverRequestsApiArg = void;
export type CreateCoverRequestApiResponse =
  /** status 201 Created */ CoverRequestSchema;
export type CreateCoverRequestApiArg = {
  createCoverRequestBody: CreateCoverRequestBody;
};
export type TakeCoverRequestApiResponse =
  /** status 200 OK */ CoverRequestSchema;
export type TakeCoverRequestApiArg = {
  id: string;
};
export type CancelCoverRequestApiResponse =
  /** status 200 OK */ CoverRequestSchema;
export type CancelCoverRequestApiArg = {
  id: string;
};
export type ListTeamPostsApiResponse = /** status 200 OK */ TeamPostPageSchema;
export type ListTeamPostsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateTeamPostApiResponse =
  /** status 201 Created */ TeamPostSchema;
export type CreateTeamPostApiArg = {
  createTeamPostBody: CreateTeamPostBody;
};
export type DeleteTeamPostApiResponse = unknown;
export type DeleteTeamPostApiArg = {
  id: string;
};
export type ListShiftsApiResponse = /** status 200 OK */ ShiftListSchema;
export type ListShiftsApiArg = {
  startsOn?: string | null;
};
export type CreateShiftApiResponse = /** status 201 Created */ ShiftSchema;
export type CreateShiftApiArg = {
  createShiftBody: CreateShiftBody;
};
export type ListOwnShiftsApiResponse = /** status 200 OK */ ShiftListSchema;
export type ListOwnShiftsApiArg = void;
export type ListShiftConflictsApiResponse =
  /** status 200 OK */ ShiftConflictListSchema;
export type ListShiftConflictsApiArg = {
  staffId: string;
  start: string;
  end: string;
  repeatUntil?: string | null;
  idempotencyKey?: string | null;
  shiftId?: string | null;
  includesFollowing?: boolean;
};
export type UpdateShiftApiResponse = /** status 200 OK */ ShiftSchema;
export type UpdateShiftApiArg = {
  id: string;
  updateShiftBody: UpdateShiftBody;
};
export type DeleteShiftApiResponse = unknown;
export type DeleteShiftApiArg = {
  id: string;
  includesFollowing?: boolean;
};
export type ListTimeOffApiResponse = /** status 200 OK */ TimeOffListSchema;
export type ListTimeOffApiArg = void;
export type CreateTimeOffApiResponse = /** status 201 Created */ TimeOffSchema;
export type CreateTimeOffApiArg = {
  createTimeOffBody: CreateTimeOffBody;
};
export type WithdrawTimeOffApiResponse = unknown;
export type WithdrawTimeOffApiArg = {
  id: string;
};
export type ApproveTimeOffApiResponse = /** status 200 OK */ TimeOffSchema;
export type ApproveTimeOffApiArg = {
  id: string;
  approveTimeOffBody: ApproveTimeOffBody;
};
export type DeclineTimeOffApiResponse = /** status 200 OK */ TimeOffSchema;
export type DeclineTimeOffApiArg = {
  id: string;
};
export type ConnectSocketApiResponse = unknown;
export type ConnectSocketApiArg = void;
export type ErrorSchema = {
  code: string;
  message: string;
  details: {
    [key: string]: unknown;
  };
};
export type CurrentPinBody = {
  pin: string;
};
export type DeviceSchema = {
  id: string;
  name: string | null;
  lastUsedAt: string;
  isCurrent: boolean;
};
export type DeviceListSchema = {
  items: DeviceSchema[];
};
export type NotificationCategory =
  "check_in" | "pickup" | "message" | "announcement" | "schedule";
export type AccountSettingsSchema = {
  disabledCategories: NotificationCategory[];
  smsOptIn: boolean;
  contactEmail: string | null;
  /** The address that the center has on file. */
  suggestedEmail: string | null;
};
export type PreferenceBody = {
  enabled: boolean;
};
export type Locale = "en" | "es";
export type LocaleBody = {
  locale: Locale;
};
export type CodeSentSchema = {
  resendAfterSeconds: number;
};
export type ContactEmailBody = {
  email: string;
};
export type ContactEmailConfirmationBody = {
  email: string;
  code: string;
};
export type PasskeySchema = {
  id: string;
  deviceName: string | null;
  createdAt: string;
  lastUsedAt: string | null;
};
export type UnlockMethodsSchema = {
  hasBiometricKey: boolean;
  passkeys: PasskeySchema[];
};
export type BiometricKeyBody = {
  publicKey: string;
  /** Optional in the first 10 minutes after sign-in. */
  pin?: string | null;
};
export type RelyingPartySchema = {
  id: string;
  name: string;
};
export type PasskeyUserSchema = {
  id: string;
  name: string;
  displayName: string;
};
export type PasskeyAlgorithmSchema = {
  type: "public-key";
  alg: number;
};
export type PasskeyDescriptorSchema = {
  type: "public-key";
  id: string;
};
export type AuthenticatorSelectionSchema = {
  residentKey: "required";
  requireResidentKey: boolean;
  userVerification: "required";
};
export type PasskeyCreationOptionsSchema = {
  challenge: string;
  rp: RelyingPartySchema;
  user: PasskeyUserSchema;
  pubKeyCredParams: PasskeyAlgorithmSchema[];
  excludeCredentials: PasskeyDescriptorSchema[];
  authenticatorSelection: AuthenticatorSelectionSchema;
  timeout: number;
};
export type PasskeyAttestationBody = {
  credentialId: string;
  clientDataJson: string;
  attestationObject: string;
};
export type BiometricChallengeSchema = {
  challenge: string;
};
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
export type BiometricSignatureBody = {
  signature: string;
};
export type PasskeyRequestOptionsSchema = {
  challenge: string;
  rpId: string;
  allowCredentials: PasskeyDescriptorSchema[];
  userVerification: "required";
  timeout: number;
};
export type PasskeyAssertionBody = {
  credentialId: string;
  clientDataJson: string;
  authenticatorData: string;
  signature: string;
};
export type ReadershipSchema = {
  readFamilyCount: number;
  familyCount: number;
};
export type AnnouncementSchema = {
  id: string;
  title: string;
  body: string;
  authorName: string | null;
  createdAt: string;
  editedAt: string | null;
  isUnread: boolean;
  readership: ReadershipSchema | null;
};
export type AnnouncementPageSchema = {
  items: AnnouncementSchema[];
  nextCursor: string | null;
};
export type NewAnnouncementBody = {
  title: string;
  body: string;
  clientAnnouncementId?: string | null;
};
export type AnnouncementBody = {
  title: string;
  body: string;
};
export type UnreadAnnouncementCountSchema = {
  count: number;
};
export type HealthSchema = {
  status: string;
};
export type EventResultStatus =
  "applied" | "duplicate" | "ignored" | "rejected";
export type EventRejectionCode =
  "unknown_student" | "subscription_required" | "event_too_old";
export type AttendanceEventResultSchema = {
  clientEventId: string;
  status: EventResultStatus;
  code: EventRejectionCode | null;
};
export type AttendanceStatus =
  "expected" | "checked_in" | "ready" | "picked_up" | "absent";
export type AttendanceSlotSchema = {
  id: string;
  subject: string;
  startsAt: string;
  endsAt: string;
};
export type PickupMethod = "staff" | "automatic" | "next_visit";
export type CollectorType = "guardian" | "contact" | "other" | "alone";
export type ParentSignal = "none" | "late" | "arrived";
export type AttendanceSchema = {
  /** Null unless the desk recorded it. */
  id: string | null;
  studentId: string;
  date: string;
  status: AttendanceStatus;
  slotId: string | null;
  slot: AttendanceSlotSchema | null;
  clientEventId: string | null;
  checkInAt: string | null;
  checkOutAt: string | null;
  note: string | null;
  noteAuthorName: string | null;
  pickedUpAt: string | null;
  pickupMethod: PickupMethod | null;
  collectorType: CollectorType | null;
  collectorName: string | null;
  autoCloseAt: string | null;
  parentSignal: ParentSignal;
  signalAt: string | null;
  signalGuardianName: string | null;
  isAbsenceReported: boolean;
  /** Staff only. */
  absenceReason: string | null;
  /** Staff only. */
  isGuardianUnreached: boolean;
  /** Staff only. Undoing all of these events reverts status. */
  undoEventIds: string[];
};
export type StudentDaySchema = {
  studentId: string;
  date: string;
  version: number;
  attendances: AttendanceSchema[];
};
export type AttendanceSyncSchema = {
  results: AttendanceEventResultSchema[];
  /** Today for each student in the batch, and yesterday if the batch reaches it. */
  days: StudentDaySchema[];
};
export type AttendanceEventType =
  "check_in" | "check_out" | "pick_up" | "mark_absent" | "undo";
export type CollectorBody = {
  type: CollectorType;
  name?: string | null;
};
export type AttendanceEventBody = {
  clientEventId: string;
  type: AttendanceEventType;
  studentId: string;
  at: string;
  note?: string | null;
  targetEventId?: string | null;
  isNewVisit?: boolean | null;
  /** The slot of a mark_absent event. */
  slotId?: string | null;
  collector?: CollectorBody | null;
  isRestrictionAcknowledged?: boolean | null;
  /** The staff member who queued the event. Defaults to the caller. */
  recordedById?: string | null;
};
export type AttendanceEventBatchBody = {
  events: AttendanceEventBody[];
};
export type TodayAttendanceSchema = {
  date: string;
  items: AttendanceSchema[];
};
export type AttendanceDaysSchema = {
  date: string;
  items: StudentDaySchema[];
  /** By student id. It also covers empty days, which items omits. Defaults to 0. */
  versions: {
    [key: string]: number;
  };
};
export type AttendancePageSchema = {
  items: AttendanceSchema[];
  nextCursor: string | null;
};
export type SignaledAttendanceSchema = {
  /** Null unless the desk recorded it. */
  id: string | null;
  studentId: string;
  date: string;
  status: AttendanceStatus;
  slotId: string | null;
  slot: AttendanceSlotSchema | null;
  clientEventId: string | null;
  checkInAt: string | null;
  checkOutAt: string | null;
  note: string | null;
  noteAuthorName: string | null;
  pickedUpAt: string | null;
  pickupMethod: PickupMethod | null;
  collectorType: CollectorType | null;
  collectorName: string | null;
  autoCloseAt: string | null;
  parentSignal: ParentSignal;
  signalAt: string | null;
  signalGuardianName: string | null;
  isAbsenceReported: boolean;
  /** Staff only. */
  absenceReason: string | null;
  /** Staff only. */
  isGuardianUnreached: boolean;
  /** Staff only. Undoing all of these events reverts status. */
  undoEventIds: string[];
  day: StudentDaySchema;
};
export type SignalBody = {
  signal: "late" | "arrived";
};
export type CenterSwitchBody = {
  centerId: string;
};
export type MembershipSummarySchema = {
  id: string;
  centerId: string;
  centerName: string;
  role: Role;
  isPending: boolean;
};
export type MembershipListSchema = {
  items: MembershipSummarySchema[];
};
export type PhoneCodeBody = {
  phone: string;
  /** Applies to a phone in national format. */
  countryCode?: string;
};
export type NextStep = "set_pin" | "enter_pin";
export type VerificationSchema = {
  token: string;
  nextStep: NextStep;
  invitingCenterName: string | null;
};
export type PhoneVerificationBody = {
  phone: string;
  /** Applies to a phone in national format. */
  countryCode?: string;
  code: string;
  deviceName?: string | null;
};
export type StaffCodeBody = {
  email: string;
};
export type StaffVerificationBody = {
  email: string;
  code: string;
  deviceName?: string | null;
};
export type SetPinBody = {
  pin: string;
  currentPin?: string | null;
};
export type PinUnlockBody = {
  pin: string;
};
export type SubscriptionSchema = {
  status: SubscriptionStatus;
  trialEndsAt: string;
  supportEmail: string;
};
export type CenterCreationBody = {
  /** A repeated key returns the record that it first created, or 409 idempotency_key_reused if the request differs. */
  idempotencyKey?: string;
  name: string;
  timezone: string;
  countryCode: string;
  adminName: string;
  phone?: string | null;
  smsEnabled?: boolean;
};
export type CenterOverviewSchema = {
  studentCount: number;
  slotCount: number;
  staffMemberCount: number;
};
export type CenterSettingsBody = {
  name: string;
  timezone: string;
  phone: string | null;
  smsEnabled: boolean;
};
export type ImportStatus = "parsing" | "preview" | "confirmed" | "failed";
export type ImportSummarySchema = {
  studentCount: number;
  guardianCount: number;
  slotCount: number;
  newStudentCount: number;
  updatedStudentCount: number;
  newGuardianCount: number;
  newSlotCount: number;
  overfilledSlotCount: number;
  newEnrollmentCount: number;
  endedEnrollmentCount: number;
  unlistedEnrollmentCount: number;
  blockedRowCount: number;
  skippedRowCount: number;
};
export type ImportListItemSchema = {
  id: string;
  fileName: string;
  status: ImportStatus;
  createdAt: string;
  confirmedAt: string | null;
  errors: ErrorSchema[];
  summary: ImportSummarySchema;
};
export type ImportListSchema = {
  items: ImportListItemSchema[];
  nextCursor: string | null;
};
export type DateOrder = "month_first" | "day_first";
export type ImportField =
  | "student_name"
  | "student_first_name"
  | "student_last_name"
  | "student_list"
  | "grade"
  | "guardian_name"
  | "guardian_first_name"
  | "guardian_last_name"
  | "guardian_phone"
  | "guardian_email"
  | "guardian_relation"
  | "schedule"
  | "weekday"
  | "date"
  | "time"
  | "end_time"
  | "duration"
  | "subject"
  | "status"
  | "notes"
  | "student_id"
  | "family_id"
  | "unused";
export type ImportOptionsSchema = {
  sessionMinutes: number;
  slotCapacity: number;
  dateOrder: DateOrder | null;
  keepsNotes: boolean;
  replacesSlots: boolean;
  fieldByColumnKey: {
    [key: string]: ImportField;
  };
};
export type ImportColumnSchema = {
  key: string;
  letter: string;
  header: string;
  sampleValues: string[];
  field: ImportField;
  isUncertain: boolean;
};
export type ImportTableSchema = {
  sheetName: string;
  columns: ImportColumnSchema[];
};
export type ImportLayoutSchema = {
  tables: ImportTableSchema[];
  isSessionLengthAssumed: boolean;
  isMeridiemAssumed: boolean;
  assumedDateOrder: DateOrder | null;
};
export type ImportRowStatus =
  "new" | "updated" | "unchanged" | "blocked" | "skipped";
export type ImportSkipReason =
  | "header"
  | "title"
  | "total"
  | "repeat"
  | "inactive"
  | "inactive_student"
  | "one_time"
  | "staff"
  | "merged"
  | "no_student"
  | "hidden_sheet"
  | "excluded";
export type ImportGuardianSchema = {
  name: string;
  phone: string | null;
  email: string | null;
  invalidPhoneText: string;
};
export type ImportSlotSchema = {
  weekday: number;
  startTime: string;
  endTime: string;
  subject: string;
};
export type ImportIssueCode =
  | "missing_name"
  | "invalid_name"
  | "staff_name"
  | "unconfirmed_student"
  | "ambiguous_student"
  | "missing_phone"
  | "invalid_phone"
  | "third_party_phone"
  | "split_names"
  | "short_name_match"
  | "possible_duplicate"
  | "unclear_status"
  | "struck_through"
  | "invalid_grade"
  | "guardian_without_phone"
  | "invalid_email"
  | "copied_guardians"
  | "shared_phone"
  | "phone_of_many_families"
  | "phone_already_invited"
  | "pickup_restricted"
  | "custody_note"
  | "unreadable_schedule"
  | "uncertain_schedule"
  | "copied_schedule"
  | "single_date"
  | "overlapping_slots"
  | "slot_overfilled";
export type ImportIssueSchema = {
  code: ImportIssueCode;
  value: string;
};
export type ImportChange =
  | "grade"
  | "notes"
  | "guardian_added"
  | "guardian_details"
  | "slot_added"
  | "slot_removed";
export type ImportRowSchema = {
  key: string;
  sheetName: string;
  rowNumber: number;
  sourceText: string;
  status: ImportRowStatus;
  skipReason: ImportSkipReason | null;
  studentName: string;
  grade: string;
  guardians: ImportGuardianSchema[];
  slots: ImportSlotSchema[];
  issues: ImportIssueSchema[];
  changes: ImportChange[];
};
export type ImportJobSchema = {
  id: string;
  fileName: string;
  status: ImportStatus;
  createdAt: string;
  confirmedAt: string | null;
  errors: ErrorSchema[];
  summary: ImportSummarySchema;
  options: ImportOptionsSchema;
  layout: ImportLayoutSchema;
  blockedRowCount: number;
  rows: ImportRowSchema[];
};
export type CreateImportForm = {
  file: Blob;
};
export type ImportColumnBody = {
  key: string;
  field: ImportField;
};
export type UpdateImportBody = {
  sessionMinutes?: number | null;
  slotCapacity?: number | null;
  dateOrder?: DateOrder | null;
  keepsNotes?: boolean | null;
  replacesSlots?: boolean | null;
  columns?: ImportColumnBody[];
};
export type ImportRowUpdateSchema = {
  summary: ImportSummarySchema;
  changedRows: ImportRowSchema[];
};
export type ImportGuardianBody = {
  name?: string;
  phone?: string;
  email?: string | null;
};
export type ImportSlotBody = {
  weekday: number;
  startTime: string;
  endTime: string;
  subject?: string;
};
export type UpdateImportRowBody = {
  studentName?: string | null;
  grade?: string | null;
  guardians?: ImportGuardianBody[] | null;
  slots?: ImportSlotBody[] | null;
  isSkipped?: boolean;
};
export type SenderType = "guardian" | "staff";
export type MessageChannel = "app" | "email" | "sms";
export type DeliveryStatus = "queued" | "sent" | "failed";
export type MessageSchema = {
  id: string;
  threadId: string;
  clientMessageId: string;
  senderType: SenderType;
  staffName: string | null;
  channel: MessageChannel;
  body: string;
  sentAt: string;
  deliveryStatus: DeliveryStatus;
  droppedAttachmentNames: string[];
  isTruncated: boolean;
};
export type MessagePageSchema = {
  items: MessageSchema[];
  nextCursor: string | null;
};
export type MessageBody = {
  clientMessageId: string;
  body: string;
  guardianId?: string | null;
  channel?: MessageChannel | null;
};
export type ThreadSummarySchema = {
  id: string;
  guardianId: string;
  guardianName: string;
  isUnread: boolean;
  lastMessageAt: string;
  preview: string;
  channel: MessageChannel;
  staffMemberId: string | null;
  staffName: string | null;
  deliveryStatus: DeliveryStatus;
};
export type ThreadPageSchema = {
  items: ThreadSummarySchema[];
  nextCursor: string | null;
};
export type InviteStatus = "pending" | "accepted" | "revoked";
export type ChannelUnavailableReason =
  "not_invited" | "no_email" | "sms_disabled" | "no_sms_opt_in";
export type ThreadChannelSchema = {
  channel: MessageChannel;
  unavailableReason: ChannelUnavailableReason | null;
};
export type ThreadSchema = {
  id: string;
  guardianName: string;
  guardianPhone: string;
  inviteStatus: InviteStatus | null;
  studentNames: string[];
  channels: ThreadChannelSchema[];
  defaultChannel: MessageChannel | null;
};
export type ThreadReadBody = {
  lastMessageId: string;
};
export type UnreadMessageCountSchema = {
  count: number;
};
export type MessageRecipientSchema = {
  guardianId: string;
  name: string;
  studentNames: string[];
};
export type MessageRecipientListSchema = {
  items: MessageRecipientSchema[];
};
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
export type NotificationListSchema = {
  items: NotificationSchema[];
};
export type NotificationIdsBody = {
  ids: string[];
};
export type ReportCountsSchema = {
  visitCount: number;
  absenceCount: number;
  latePickupCount: number;
  unconfirmedPickupCount: number;
};
export type ReportDaySchema = {
  visitCount: number;
  absenceCount: number;
  latePickupCount: number;
  unconfirmedPickupCount: number;
  date: string;
};
export type ReportStudentSchema = {
  visitCount: number;
  absenceCount: number;
  latePickupCount: number;
  unconfirmedPickupCount: number;
  studentId: string;
  name: string;
  isDeleted: boolean;
};
export type AttendanceReportSchema = {
  totals: ReportCountsSchema;
  days: ReportDaySchema[];
  students: ReportStudentSchema[];
};
export type ReportFileSchema = {
  fileName: string;
  contentBase64: string;
};
export type OutboxChannel = "email" | "sms";
export type InviteDeliverySchema = {
  channel: OutboxChannel;
  status: DeliveryStatus;
};
export type GuardianSchema = {
  id: string;
  name: string;
  phone: string;
  email: string | null;
  inviteLocale: Locale | null;
  inviteStatus: InviteStatus | null;
  invitedAt: string | null;
  inviteDeliveries: InviteDeliverySchema[];
};
export type InviteTextSchema = {
  text: string;
};
export type BulkInvitePreviewSchema = {
  guardianCount: number;
  unreachableCount: number;
  restrictedCount: number;
};
export type BulkInviteResultSchema = {
  guardianIds: string[];
};
export type SlotSchema = {
  id: string;
  weekday: number;
  startTime: string;
  endTime: string;
  capacity: number;
  subject: string;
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
  inviteLocale?: Locale | null;
};
export type CreateStudentBody = {
  name: string;
  grade?: string | null;
  guardians: GuardianBody[];
  slotIds?: string[];
  allowOverfill?: boolean;
  clientStudentId?: string | null;
};
export type UpdateStudentBody = {
  name?: string | null;
  grade?: string | null;
  active?: boolean | null;
  staffNotes?: string | null;
  healthNote?: string | null;
  mayLeaveAlone?: boolean | null;
};
export type AddGuardianBody = {
  /** A repeated key returns the record that it first created, or 409 idempotency_key_reused if the request differs. */
  idempotencyKey?: string;
  name: string;
  phone: string;
  email?: string | null;
  inviteLocale?: Locale | null;
};
export type PickupRestrictionBody = {
  pickupRestriction: string;
};
export type AddPickupContactBody = {
  /** A repeated key returns the record that it first created, or 409 idempotency_key_reused if the request differs. */
  idempotencyKey?: string;
  name: string;
  relation?: string | null;
  phone?: string | null;
};
export type PickupContactBody = {
  name: string;
  relation?: string | null;
  phone?: string | null;
};
export type ReportedAbsenceSchema = {
  id: string;
  studentId: string;
  date: string;
  reason: string | null;
};
export type ReportedAbsenceListSchema = {
  items: ReportedAbsenceSchema[];
};
export type ReportAbsencesBody = {
  dates: string[];
  reason?: string | null;
};
export type ClosureSchema = {
  id: string;
  startsOn: string;
  endsOn: string;
  reason: string | null;
};
export type ClosureListSchema = {
  items: ClosureSchema[];
};
export type CreateClosureBody = {
  /** A repeated key returns the record that it first created, or 409 idempotency_key_reused if the request differs. */
  idempotencyKey?: string;
  startsOn: string;
  endsOn: string;
  reason?: string | null;
};
export type ClosureBody = {
  startsOn: string;
  endsOn: string;
  reason?: string | null;
};
export type SlotStudentSchema = {
  id: string;
  name: string;
  grade: string | null;
  active: boolean;
};
export type EnrollmentSchema = {
  id: string;
  slot: SlotSchema;
  startsOn: string;
  endsOn: string | null;
};
export type ScheduleRequestStatus =
  "pending" | "approved" | "declined" | "withdrawn";
export type DeclineReason = "slot_full" | "slot_changed" | "enrollment_changed";
export type ScheduleRequestSchema = {
  id: string;
  studentId: string;
  fromSlotId: string;
  toSlotId: string;
  student: SlotStudentSchema;
  fromSlot: SlotSchema;
  toSlot: SlotSchema;
  startsOn: string;
  reason: string | null;
  status: ScheduleRequestStatus;
  declineReason: DeclineReason | null;
  declineNote: string | null;
  decidedBy: string | null;
  decidedAt: string | null;
  createdAt: string;
};
export type StudentScheduleSchema = {
  student: SlotStudentSchema;
  enrollments: EnrollmentSchema[];
  absences: ReportedAbsenceSchema[];
  pendingRequest: ScheduleRequestSchema | null;
};
export type StudentScheduleListSchema = {
  items: StudentScheduleSchema[];
};
export type StudentEnrollmentListSchema = {
  student: SlotStudentSchema;
  items: EnrollmentSchema[];
};
export type EnrollStudentBody = {
  allowOverfill?: boolean;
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
export type ScheduleRequestPageSchema = {
  items: ScheduleRequestSchema[];
  nextCursor: string | null;
};
export type CreateScheduleRequestBody = {
  /** A repeated key returns the record that it first created, or 409 idempotency_key_reused if the request differs. */
  idempotencyKey?: string;
  studentId: string;
  fromSlotId: string;
  toSlotId: string;
  startsOn?: string | null;
  reason?: string | null;
};
export type PendingScheduleRequestSchema = {
  request: ScheduleRequestSchema;
  availableSeatCount: number;
};
export type PendingScheduleRequestListSchema = {
  items: PendingScheduleRequestSchema[];
};
export type DeclineScheduleRequestBody = {
  note?: string | null;
};
export type CreateSlotBody = {
  /** A repeated key returns the record that it first created, or 409 idempotency_key_reused if the request differs. */
  idempotencyKey?: string;
  startTime: string;
  endTime: string;
  capacity: number;
  subject: string;
  weekday: number;
};
export type SlotEnrollmentSchema = {
  id: string;
  student: SlotStudentSchema;
  startsOn: string;
  endsOn: string | null;
};
export type SlotDetailSchema = {
  slot: SlotSeatsSchema;
  enrollments: SlotEnrollmentSchema[];
};
export type UpdateSlotBody = {
  startTime: string;
  endTime: string;
  capacity: number;
  subject: string;
  weekday: number;
  allowOverfill?: boolean;
};
export type CreateSlotBatchBody = {
  /** A repeated key returns the record that it first created, or 409 idempotency_key_reused if the request differs. */
  idempotencyKey?: string;
  startTime: string;
  endTime: string;
  capacity: number;
  subject: string;
  weekdays: number[];
};
export type StaffRole = "admin" | "desk" | "tutor";
export type StaffInviteSchema = {
  sentAt: string;
  deliveryStatus: DeliveryStatus | null;
};
export type StaffMemberSchema = {
  id: string;
  name: string;
  role: StaffRole;
  active: boolean;
  hasAcceptedInvite: boolean;
  email: string | null;
  latestInvite: StaffInviteSchema | null;
};
export type StaffMemberListSchema = {
  items: StaffMemberSchema[];
};
export type CreateStaffMemberBody = {
  /** A repeated key returns the record that it first created, or 409 idempotency_key_reused if the request differs. */
  idempotencyKey?: string;
  name: string;
  email: string;
  role: StaffRole;
};
export type UpdateStaffMemberBody = {
  name?: string | null;
  role?: StaffRole | null;
};
export type AvailabilitySchema = {
  id: string;
  staffId: string;
  weekday: number;
  start: string;
  end: string;
};
export type AvailabilityListSchema = {
  items: AvailabilitySchema[];
};
export type AvailabilityRangeBody = {
  weekday: number;
  start: string;
  end: string;
};
export type ReplaceAvailabilityBody = {
  items: AvailabilityRangeBody[];
};
export type CertificationStatus = "valid" | "expiring" | "expired";
export type CertificationSchema = {
  id: string;
  staffId: string;
  staffName: string;
  name: string;
  expiresOn: string;
  status: CertificationStatus;
  fileUrl: string | null;
};
export type CertificationListSchema = {
  items: CertificationSchema[];
};
export type CreateCertificationForm = {
  /** A repeated key returns the record that it first created, or 409 idempotency_key_reused if the request differs. */
  idempotencyKey?: string;
  name: string;
  expiresOn: string;
  photo?: Blob;
  staffId?: string;
};
export type UpdateCertificationForm = {
  name: string;
  expiresOn: string;
  photo?: Blob;
  removesPhoto?: boolean;
};
export type ShiftStatus = "assigned" | "cover_open" | "covered";
export type ShiftSummarySchema = {
  id: string;
  staffId: string | null;
  staffName: string | null;
  start: string;
  end: string;
  status: ShiftStatus;
};
export type CoverStatus = "open" | "taken" | "canceled";
export type ShiftConflict =
  "time_off_overlap" | "shift_overlap" | "outside_availability";
export type CoverRequestSchema = {
  id: string;
  shiftId: string;
  shift: ShiftSummarySchema;
  requestedBy: string | null;
  takenBy: string | null;
  takenAt: string | null;
  status: CoverStatus;
  callerConflict: ShiftConflict | null;
};
export type CoverRequestListSchema = {
  items: CoverRequestSchema[];
};
export type CreateCoverRequestBody = {
  shiftId: string;
};
export type TeamPostSchema = {
  id: string;
  authorId: string;
  authorName: string;
  body: string;
  createdAt: string;
};
export type TeamPostPageSchema = {
  items: TeamPostSchema[];
  nextCursor: string | null;
};
export type CreateTeamPostBody = {
  /** A repeated key returns the record that it first created, or 409 idempotency_key_reused if the request differs. */
  idempotencyKey?: string;
  body: string;
};
export type ShiftSchema = {
  id: string;
  staffId: string | null;
  staffName: string | null;
  start: string;
  end: string;
  status: ShiftStatus;
  seriesId: string | null;
  openCoverRequestId: string | null;
  conflicts: ShiftConflict[];
};
export type ShiftListSchema = {
  items: ShiftSchema[];
};
export type CreateShiftBody = {
  /** A repeated key returns the record that it first created, or 409 idempotency_key_reused if the request differs. */
  idempotencyKey?: string;
  staffId: string | null;
  start: string;
  end: string;
  repeatUntil?: string | null;
};
export type DatedShiftConflictSchema = {
  date: string;
  conflict: ShiftConflict;
};
export type ShiftConflictListSchema = {
  items: DatedShiftConflictSchema[];
};
export type UpdateShiftBody = {
  staffId: string | null;
  start: string;
  end: string;
  includesFollowing?: boolean;
  keepsAssignee?: boolean;
};
export type TimeOffStatus = "pending" | "approved" | "declined";
export type TimeOffSchema = {
  id: string;
  staffId: string;
  staffName: string;
  from: string;
  to: string;
  reason: string | null;
  status: TimeOffStatus;
  overlappingShifts: ShiftSummarySchema[];
};
export type TimeOffListSchema = {
  items: TimeOffSchema[];
};
export type CreateTimeOffBody = {
  /** A repeated key returns the record that it first created, or 409 idempotency_key_reused if the request differs. */
  idempotencyKey?: string;
  from: string;
  to: string;
  reason?: string | null;
};
export type ApproveTimeOffBody = {
  requestsCovers?: boolean;
};
export type AttendanceUpdateSchema = {
  studentId: string;
  date: string;
  version: number;
  attendances: AttendanceSchema[];
  status: AttendanceStatus | null;
  checkInAt: string | null;
  checkOutAt: string | null;
  note: string | null;
  parentSignal: ParentSignal;
  signalAt: string | null;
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
  hasOtherMembership: boolean;
};
export type CacheInvalidationSchema = {
  tags: string[];
};
export type SocketEvents = {
  "announcement:new": AnnouncementSchema;
  "attendance:updated": AttendanceUpdateSchema;
  "auth:ended": AuthSessionEndedSchema;
  "cache:invalidated": CacheInvalidationSchema;
  "message:new": MessageSchema;
  "notification:new": NotificationSchema;
  "request:decided": ScheduleRequestSchema;
  "signal:updated": AttendanceUpdateSchema;
};
export const {
  useDeleteAccountMutation,
  useListDevicesQuery,
  useLazyListDevicesQuery,
  useSignOutDeviceMutation,
  useDeclineInviteMutation,
  useGetAccountSettingsQuery,
  useLazyGetAccountSettingsQuery,
  useSetNotificationPreferenceMutation,
  useSetSmsOptInMutation,
  useSetLocaleMutation,
  useRequestContactEmailCodeMutation,
  useConfirmContactEmailMutation,
  useRemoveContactEmailMutation,
  useGetUnlockMethodsQuery,
  useLazyGetUnlockMethodsQuery,
  useRegisterBiometricKeyMutation,
  useRemoveBiometricKeyMutation,
  useStartPasskeyRegistrationMutation,
  useRegisterPasskeyMutation,
  useRemovePasskeyMutation,
  useStartBiometricUnlockMutation,
  useVerifyBiometricSignatureMutation,
  useStartPasskeyUnlockMutation,
  useVerifyPasskeyAssertionMutation,
  useListAnnouncementsQuery,
  useLazyListAnnouncementsQuery,
  useCreateAnnouncementMutation,
  useGetAnnouncementQuery,
  useLazyGetAnnouncementQuery,
  useUpdateAnnouncementMutation,
  useDeleteAnnouncementMutation,
  useMarkAnnouncementReadMutation,
  useGetUnreadAnnouncementCountQuery,
  useLazyGetUnreadAnnouncementCountQuery,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useSyncAttendanceEventsMutation,
  useGetTodayAttendanceQuery,
  useLazyGetTodayAttendanceQuery,
  useListAttendanceDaysQuery,
  useLazyListAttendanceDaysQuery,
  useListStudentAttendanceQuery,
  useLazyListStudentAttendanceQuery,
  useSetParentSignalMutation,
  useGetProfileQuery,
  useLazyGetProfileQuery,
  useSwitchCenterMutation,
  useListMembershipsQuery,
  useLazyListMembershipsQuery,
  useAcceptInviteMutation,
  useRequestPhoneCodeMutation,
  useVerifyPhoneCodeMutation,
  useRequestStaffCodeMutation,
  useVerifyStaffCodeMutation,
  useSetPinMutation,
  useUnlockWithPinMutation,
  useSignOutMutation,
  useGetSubscriptionQuery,
  useLazyGetSubscriptionQuery,
  useCreateCenterMutation,
  useGetCenterOverviewQuery,
  useLazyGetCenterOverviewQuery,
  useUpdateCenterMutation,
  useListImportsQuery,
  useLazyListImportsQuery,
  useCreateImportMutation,
  useGetImportQuery,
  useLazyGetImportQuery,
  useDeleteImportMutation,
  useUpdateImportMutation,
  useUpdateImportRowMutation,
  useConfirmImportMutation,
  useListMessagesQuery,
  useLazyListMessagesQuery,
  useSendMessageMutation,
  useRetryMessageMutation,
  useListThreadsQuery,
  useLazyListThreadsQuery,
  useGetThreadQuery,
  useLazyGetThreadQuery,
  useMarkThreadReadMutation,
  useGetUnreadMessageCountQuery,
  useLazyGetUnreadMessageCountQuery,
  useListMessageRecipientsQuery,
  useLazyListMessageRecipientsQuery,
  useListUnacknowledgedNotificationsQuery,
  useLazyListUnacknowledgedNotificationsQuery,
  useAcknowledgeNotificationsMutation,
  useGetAttendanceReportQuery,
  useLazyGetAttendanceReportQuery,
  useExportAttendanceReportQuery,
  useLazyExportAttendanceReportQuery,
  useInviteGuardianMutation,
  useRevokeGuardianInviteMutation,
  useGetInviteTextQuery,
  useLazyGetInviteTextQuery,
  usePreviewBulkInviteQuery,
  useLazyPreviewBulkInviteQuery,
  useInviteAllGuardiansMutation,
  useListStudentsQuery,
  useLazyListStudentsQuery,
  useCreateStudentMutation,
  useDeleteStudentMutation,
  useUpdateStudentMutation,
  useAddGuardianMutation,
  useUpdateGuardianMutation,
  useUnlinkGuardianMutation,
  useSetPickupRestrictionMutation,
  useAddPickupContactMutation,
  useUpdatePickupContactMutation,
  useDeletePickupContactMutation,
  useReportAbsencesMutation,
  useDeleteReportedAbsenceMutation,
  useListClosuresQuery,
  useLazyListClosuresQuery,
  useCreateClosureMutation,
  useUpdateClosureMutation,
  useDeleteClosureMutation,
  useListStudentSchedulesQuery,
  useLazyListStudentSchedulesQuery,
  useListStudentEnrollmentsQuery,
  useLazyListStudentEnrollmentsQuery,
  useEnrollStudentMutation,
  useUnenrollStudentMutation,
  useListSwitchOptionsQuery,
  useLazyListSwitchOptionsQuery,
  useListScheduleRequestsQuery,
  useLazyListScheduleRequestsQuery,
  useCreateScheduleRequestMutation,
  useListPendingScheduleRequestsQuery,
  useLazyListPendingScheduleRequestsQuery,
  useApproveScheduleRequestMutation,
  useDeclineScheduleRequestMutation,
  useWithdrawScheduleRequestMutation,
  useListSlotsQuery,
  useLazyListSlotsQuery,
  useCreateSlotMutation,
  useGetSlotQuery,
  useLazyGetSlotQuery,
  useUpdateSlotMutation,
  useDeleteSlotMutation,
  useCreateSlotBatchMutation,
  useListStaffMembersQuery,
  useLazyListStaffMembersQuery,
  useCreateStaffMemberMutation,
  useUpdateStaffMemberMutation,
  useResendStaffInviteMutation,
  useDeactivateStaffMemberMutation,
  useReactivateStaffMemberMutation,
  useListAvailabilityQuery,
  useLazyListAvailabilityQuery,
  useReplaceAvailabilityMutation,
  useListCertificationsQuery,
  useLazyListCertificationsQuery,
  useCreateCertificationMutation,
  useUpdateCertificationMutation,
  useDeleteCertificationMutation,
  useGetCertificationPhotoQuery,
  useLazyGetCertificationPhotoQuery,
  useListOpenCoverRequestsQuery,
  useLazyListOpenCoverRequestsQuery,
  useCreateCoverRequestMutation,
  useTakeCoverRequestMutation,
  useCancelCoverRequestMutation,
  useListTeamPostsQuery,
  useLazyListTeamPostsQuery,
  useCreateTeamPostMutation,
  useDeleteTeamPostMutation,
  useListShiftsQuery,
  useLazyListShiftsQuery,
  useCreateShiftMutation,
  useListOwnShiftsQuery,
  useLazyListOwnShiftsQuery,
  useListShiftConflictsQuery,
  useLazyListShiftConflictsQuery,
  useUpdateShiftMutation,
  useDeleteShiftMutation,
  useListTimeOffQuery,
  useLazyListTimeOffQuery,
  useCreateTimeOffMutation,
  useWithdrawTimeOffMutation,
  useApproveTimeOffMutation,
  useDeclineTimeOffMutation,
  useConnectSocketQuery,
  useLazyConnectSocketQuery,
} = injectedRtkApi;
