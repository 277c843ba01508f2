import { callApi, createDemoCenter } from '../support/api';

/** Invites phone, or an unused one, as the guardian of a student in a new center. */
export async function createGuardianInvite(invitedPhone?: string) {
  const { admin, unusedPhones } = await createDemoCenter('admin_only');
  const phone = invitedPhone ?? unusedPhones[0];
  const { guardians } = await callApi('POST /students', {
    account: admin,
    body: { name: 'Isla McKay', guardians: [{ name: 'Fiona McKay', phone }] },
  });
  const invitePath = `/guardians/${guardians[0].id}/invite`;
  await callApi(`POST ${invitePath}`, { account: admin });
  return {
    admin,
    guardianId: guardians[0].id,
    phone,
    revokeInvite: () => callApi(`DELETE ${invitePath}`, { account: admin }),
  };
}
