from http import HTTPStatus

from deskbell.accounts import preferences
from deskbell.accounts.schemas import (
    AccountSettingsSchema,
    ContactEmailBody,
    ContactEmailConfirmationBody,
    LocaleBody,
    NotificationCategoryPath,
    PreferenceBody,
)
from deskbell.api.access import ANY_USER, GUARDIAN
from deskbell.api.cache_tags import ACCOUNT_SETTINGS_TAG
from deskbell.api.router import Router
from deskbell.auth.caller import get_current_auth_session, get_current_guardian, get_current_user
from deskbell.auth.code_delivery import send_email_code
from deskbell.auth.sign_in_schemas import CodeSentSchema
from deskbell.errors import ApiError
from deskbell.extensions import limiter
from deskbell.messaging import sms_consent
from deskbell.models.verification_codes import CodePurpose

router = Router(ACCOUNT_SETTINGS_TAG)

# Per user, because the caller chooses the recipient.
CONTACT_EMAIL_CODE_LIMIT = "10 per hour"


@router.get("/account/settings", access=ANY_USER)
def get_account_settings() -> AccountSettingsSchema:
    user = get_current_user()
    guardian = get_current_auth_session().guardian
    return AccountSettingsSchema(
        disabled_categories=preferences.list_disabled_categories(user),
        sms_opt_in=guardian.sms_opt_in if guardian else False,
        contact_email=user.confirmed_contact_email,
        suggested_email=guardian.email if guardian else None,
    )


@router.put("/account/notification-preferences/<category>", access=ANY_USER)
def set_notification_preference(path: NotificationCategoryPath, body: PreferenceBody) -> None:
    preferences.set_notification_preference(get_current_user(), path.category, body.enabled)


@router.put("/account/sms-opt-in", access=GUARDIAN)
def set_sms_opt_in(body: PreferenceBody) -> None:
    sms_consent.set_sms_opt_in(get_current_guardian(), is_opted_in=body.enabled)


@router.put("/account/locale", access=ANY_USER)
def set_locale(body: LocaleBody) -> None:
    get_current_user().locale = body.locale


@router.post("/account/contact-email/code", access=GUARDIAN, status=HTTPStatus.ACCEPTED)
@limiter.limit(CONTACT_EMAIL_CODE_LIMIT, key_func=lambda: str(get_current_user().id))
def request_contact_email_code(body: ContactEmailBody) -> CodeSentSchema:
    send_email_code(CodePurpose.CONTACT_EMAIL, body.email, get_current_user().locale)
    return CodeSentSchema()


@router.put("/account/contact-email", access=GUARDIAN)
def confirm_contact_email(body: ContactEmailConfirmationBody) -> ApiError | None:
    return preferences.confirm_contact_email(get_current_user(), body.email, body.code)


@router.delete("/account/contact-email", access=GUARDIAN)
def remove_contact_email() -> None:
    get_current_user().confirmed_contact_email = None
