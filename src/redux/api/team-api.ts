import type { PickedFile } from '../../services/pickers/picker-services';
import { readDataUrl } from '../../utils/data-urls';
import {
  api,
  type CertificationSchema,
  type CreateCertificationForm,
  type TeamPostPageSchema,
  type UpdateCertificationForm,
} from './generated-api';
import { CURSOR_PAGING } from './paging';

// Each of these lists reports its overlaps with the others, and names staff members.
const SHIFT_SCHEDULE_TAGS = [
  'shifts',
  'coverRequests',
  'timeOff',
  'availability',
  'staffMembers',
] as const;

interface SaveCertificationArg {
  /** Undefined creates a certification. */
  id: string | undefined;
  fields: Omit<CreateCertificationForm & UpdateCertificationForm, 'photo'>;
  photo: PickedFile | undefined;
}

const teamApi = api
  .enhanceEndpoints({
    endpoints: {
      listShifts: { providesTags: SHIFT_SCHEDULE_TAGS },
      listOwnShifts: { providesTags: SHIFT_SCHEDULE_TAGS },
      listOpenCoverRequests: { providesTags: SHIFT_SCHEDULE_TAGS },
      listTimeOff: { providesTags: SHIFT_SCHEDULE_TAGS },
      listAvailability: { providesTags: ['availability', 'staffMembers'] },
      listCertifications: { providesTags: ['certifications', 'staffMembers'] },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listTeamPostPages: build.infiniteQuery<
        TeamPostPageSchema,
        void,
        string | null
      >({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ pageParam }) => ({
          url: '/team-posts',
          params: { cursor: pageParam ?? undefined },
        }),
        providesTags: ['teamPosts', 'staffMembers'],
      }),
      // The generated createCertification and updateCertification send their forms as JSON.
      saveCertification: build.mutation<
        CertificationSchema,
        SaveCertificationArg
      >({
        query({ id, fields, photo }) {
          const body = new FormData();
          Object.entries(fields).forEach(([name, value]) =>
            body.append(name, String(value)),
          );
          if (photo) {
            body.append('photo', photo.formDataPart);
          }
          return id
            ? { url: `/certifications/${id}`, method: 'PUT', body }
            : { url: '/certifications', method: 'POST', body };
        },
        invalidatesTags: ['certifications'],
      }),
      // A data URL keeps the token in a header, and the photo out of the image disk cache.
      getPhotoDataUrl: build.query<string, string>({
        query: fileUrl => ({
          url: fileUrl,
          responseHandler: async response =>
            response.ok ? readDataUrl(await response.blob()) : response.json(),
        }),
      }),
    }),
  });

export const {
  useGetPhotoDataUrlQuery,
  useListAvailabilityQuery,
  useListCertificationsQuery,
  useListOpenCoverRequestsQuery,
  useListOwnShiftsQuery,
  useListShiftsQuery,
  useListTeamPostPagesInfiniteQuery,
  useListTimeOffQuery,
  useSaveCertificationMutation,
} = teamApi;
