import { Passkey } from 'react-native-passkey';
import { nativePasskeys } from './native-passkeys-service';

jest.mock('react-native-passkey', () => ({
  Passkey: { create: jest.fn(), get: jest.fn() },
}));

const library = jest.mocked(Passkey);
const REQUEST_OPTIONS = { challenge: 'Y2g', rpId: 'deskbell.example' };
const CREATION_OPTIONS = {
  challenge: 'Y2g',
  rp: { id: 'deskbell.example', name: 'Deskbell' },
  user: { id: 'dXM', name: 'priya@example.com', displayName: 'Priya Nair' },
  pubKeyCredParams: [],
};

it('returns the attestation of a new passkey', async () => {
  library.create.mockResolvedValue({
    id: 'aWQ',
    rawId: 'aWQ',
    response: { clientDataJSON: 'e30', attestationObject: 'YXR0' },
  });

  expect(await nativePasskeys.createPasskey(CREATION_OPTIONS)).toEqual({
    credential: {
      credentialId: 'aWQ',
      clientDataJson: 'e30',
      attestationObject: 'YXR0',
    },
  });
});

it('returns the assertion of an existing passkey', async () => {
  library.get.mockResolvedValue({
    id: 'aWQ',
    response: {
      clientDataJSON: 'e30',
      authenticatorData: 'ZGF0',
      signature: 'c2ln',
    },
  });

  expect(await nativePasskeys.getAssertion(REQUEST_OPTIONS)).toEqual({
    credential: {
      credentialId: 'aWQ',
      clientDataJson: 'e30',
      authenticatorData: 'ZGF0',
      signature: 'c2ln',
    },
  });
});

it.each([
  ['UserCancelled', 'canceled'],
  ['CredentialAlreadyExists', 'duplicate'],
  ['NoCreateOption', 'noProvider'],
  ['NotSupported', 'noProvider'],
  ['BadConfiguration', 'failed'],
])('reports the creation error %s as %s', async (error, failure) => {
  library.create.mockRejectedValue({ error, message: error });

  expect(await nativePasskeys.createPasskey(CREATION_OPTIONS)).toEqual({
    failure,
  });
});

it.each([
  ['UserCancelled', 'canceled'],
  ['NoCredentials', 'noPasskey'],
  ['TimedOut', 'failed'],
])('reports the assertion error %s as %s', async (error, failure) => {
  library.get.mockRejectedValue({ error, message: error });

  expect(await nativePasskeys.getAssertion(REQUEST_OPTIONS)).toEqual({
    failure,
  });
});
