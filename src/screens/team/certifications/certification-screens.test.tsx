import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressLabel } from '../../../../test/actions';
import { pressText } from '../../../../test/desk-screens';
import { mockApi } from '../../../../test/fake-api';
import { createFakeServices } from '../../../../test/fake-services';
import { createProfile } from '../../../../test/profiles';
import { renderScreen } from '../../../../test/render';
import {
  createCertification,
  STAFF_MEMBERS,
  TEAMMATE,
} from '../../../../test/team';
import { CertificationFormScreen } from './CertificationFormScreen';
import { CertificationsScreen } from './CertificationsScreen';

const STAFF_ROUTES = { 'GET /staff-members': { items: STAFF_MEMBERS } };

describe('CertificationsScreen', () => {
  it('opens the form for a staff member who has no certification', async () => {
    mockApi({
      ...STAFF_ROUTES,
      'GET /certifications': { items: [createCertification()] },
    });
    const { onNavigate } = await renderScreen(CertificationsScreen, {
      profile: createProfile('admin'),
    });

    fireEvent.press(
      await screen.findByLabelText('Add a certification for Marcus Bell'),
    );

    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({
        name: 'CertificationForm',
        params: { staffId: TEAMMATE.staffId },
      }),
    );
  });
});

describe('CertificationFormScreen', () => {
  function renderCertificationForm(services = createFakeServices()) {
    mockApi(STAFF_ROUTES);
    return renderScreen(CertificationFormScreen, {
      profile: createProfile('tutor'),
      params: {},
      services,
    });
  }

  it.each([
    [{ status: 'permission_denied' }, /can’t use your camera/],
    [{ status: 'invalid_image' }, /isn’t a photo/],
    [{ status: 'picked', file: { sizeBytes: 9_000_000 } }, /too large/],
  ])('explains the picker result %j', async (result, expectedMessage) => {
    const photoPicker = { pickPhoto: jest.fn().mockResolvedValue(result) };
    await renderCertificationForm(createFakeServices({ photoPicker }));

    await pressLabel('Take photo');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('deletes a certification after a confirmation', async () => {
    mockApi({
      'DELETE /certifications/certification-1': new Response(null, {
        status: 204,
      }),
    });
    await renderScreen(CertificationFormScreen, {
      profile: createProfile('tutor'),
      params: { certification: createCertification() },
    });

    await pressButton('Delete certification');
    await pressButton('Delete');

    expect(await screen.findByText('Certification deleted')).toBeOnTheScreen();
  });

  it('picks an expiry date in a later year', async () => {
    await renderCertificationForm();

    await pressLabel(/^Expiry date/);
    await pressText('January 2027');
    await pressLabel('Next year');
    await pressText('May');
    await pressText('15');

    expect(screen.getByText('May 15, 2028')).toBeOnTheScreen();
  });
});
