"""Adding and removing biometrics and passkeys."""

from http import HTTPStatus

from deskbell.accounts import biometrics, passkeys
from deskbell.accounts.passkey_schemas import (
    PasskeyAttestationBody,
    PasskeyCreationOptionsSchema,
    PasskeySchema,
)
from deskbell.accounts.schemas import BiometricKeyBody, CurrentPinBody, UnlockMethodsSchema
from deskbell.api.access import ANY_USER
from deskbell.api.router import Router
from deskbell.api.schemas import IdPath
from deskbell.auth.caller import get_current_auth_session, get_current_user
from deskbell.auth.pin_hashing import limit_pin_concurrency
from deskbell.auth.pins import verify_pin
from deskbell.errors import ApiError

router = Router("unlockMethods")


@router.get("/account/unlock-methods", access=ANY_USER)
def get_unlock_methods() -> UnlockMethodsSchema:
    return UnlockMethodsSchema(
        has_biometric_key=biometrics.find_biometric_key(get_current_auth_session()) is not None,
        passkeys=[
            PasskeySchema.model_validate(passkey)
            for passkey in passkeys.list_passkeys(get_current_user())
        ],
    )


@router.put("/account/biometric-key", access=ANY_USER)
@limit_pin_concurrency()
def register_biometric_key(body: BiometricKeyBody) -> ApiError | None:
    return biometrics.register_biometric_key(get_current_auth_session(), body.public_key, body.pin)


@router.delete("/account/biometric-key", access=ANY_USER)
def remove_biometric_key() -> None:
    biometrics.remove_biometric_key(get_current_auth_session())


@router.post("/account/passkey-options", access=ANY_USER)
@limit_pin_concurrency()
def start_passkey_registration(body: CurrentPinBody) -> PasskeyCreationOptionsSchema | ApiError:
    auth_session = get_current_auth_session()
    return verify_pin(auth_session, body.pin) or passkeys.start_passkey_registration(auth_session)


@router.post("/account/passkeys", access=ANY_USER, status=HTTPStatus.CREATED)
def register_passkey(body: PasskeyAttestationBody) -> PasskeySchema | ApiError:
    result = passkeys.register_passkey(get_current_auth_session(), body)
    return result if isinstance(result, ApiError) else PasskeySchema.model_validate(result)


@router.delete("/account/passkeys/<id>", access=ANY_USER)
def remove_passkey(path: IdPath) -> None:
    passkeys.remove_passkey(get_current_user(), path.id)
