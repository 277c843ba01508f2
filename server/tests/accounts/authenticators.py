"""Software versions of a device's keystore and passkey provider, with real signatures."""

import json
import secrets
from base64 import b64encode
from functools import cache
from hashlib import sha256

from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.asymmetric.padding import PKCS1v15
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from webauthn.helpers import bytes_to_base64url, encode_cbor

from deskbell.settings import get_settings

USER_PRESENT_FLAG = 0x01
USER_VERIFIED_FLAG = 0x04
ATTESTED_DATA_FLAG = 0x40
ZERO_AAGUID = bytes(16)


@cache
def get_keystore_key(device_name):
    """Return one RSA key per device_name."""
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def encode_public_key(private_key):
    der_bytes = private_key.public_key().public_bytes(
        Encoding.DER, PublicFormat.SubjectPublicKeyInfo
    )
    return b64encode(der_bytes).decode()


def sign_challenge(private_key, challenge):
    return b64encode(private_key.sign(challenge.encode(), PKCS1v15(), SHA256())).decode()


class FakeAuthenticator:
    """Holds one ES256 passkey. A test changes an attribute to get an invalid result."""

    def __init__(self):
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.credential_id = secrets.token_bytes(16)
        self.origin = get_settings().public_url
        self.relying_party_id = "localhost"
        self.flags = USER_PRESENT_FLAG | USER_VERIFIED_FLAG
        # Synced passkeys always report 0.
        self.sign_count = 0

    def create_attestation(self, challenge):
        authenticator_data = b"".join(
            [
                self.build_authenticator_data(self.flags | ATTESTED_DATA_FLAG),
                ZERO_AAGUID,
                len(self.credential_id).to_bytes(2),
                self.credential_id,
                self.encode_cose_key(),
            ]
        )
        attestation = {"fmt": "none", "attStmt": {}, "authData": authenticator_data}
        return self.encode_body(
            clientDataJson=self.build_client_data("webauthn.create", challenge),
            attestationObject=encode_cbor(attestation),
        )

    def create_assertion(self, challenge):
        client_data = self.build_client_data("webauthn.get", challenge)
        authenticator_data = self.build_authenticator_data(self.flags)
        signed_data = authenticator_data + sha256(client_data).digest()
        return self.encode_body(
            clientDataJson=client_data,
            authenticatorData=authenticator_data,
            signature=self.private_key.sign(signed_data, ec.ECDSA(SHA256())),
        )

    def encode_cose_key(self):
        point = self.private_key.public_key().public_numbers()
        # The labels are kty (EC2), alg (ES256), crv (P-256), x and y.
        return encode_cbor({1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)})

    def build_client_data(self, ceremony_type, challenge):
        client_data = {"type": ceremony_type, "challenge": challenge, "origin": self.origin}
        return json.dumps(client_data).encode()

    def build_authenticator_data(self, flags):
        relying_party_hash = sha256(self.relying_party_id.encode()).digest()
        return relying_party_hash + bytes([flags]) + self.sign_count.to_bytes(4)

    def encode_body(self, **fields):
        fields["credentialId"] = self.credential_id
        return {name: bytes_to_base64url(value) for name, value in fields.items()}
