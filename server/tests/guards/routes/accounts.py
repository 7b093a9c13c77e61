from tests.guards.factories.accounts import (
    create_second_session,
    get_owner_email,
    request_password_reset_code,
    request_refresh_token,
    request_registration_code,
)
from tests.guards.factories.values import generate_email
from tests.guards.route import Access, Route
from tests.support.accounts import NEW_PASSWORD
from tests.support.server import PASSWORD

REFRESH_BODY = {"refreshToken": request_refresh_token}

ROUTES = [
    Route("GET /health", Access.PUBLIC),
    Route(
        "POST /auth/login",
        Access.PUBLIC,
        audit_action="signed_in",
        body={"email": get_owner_email, "password": PASSWORD},
    ),
    Route("POST /auth/refresh", Access.PUBLIC, audit_action="session_refreshed", body=REFRESH_BODY),
    Route("POST /auth/logout", Access.PUBLIC, audit_action="signed_out", body=REFRESH_BODY),
    Route(
        "POST /auth/register",
        Access.PUBLIC,
        audit_action="registration_requested",
        body={"email": generate_email},
    ),
    Route(
        "POST /auth/register/confirm",
        Access.PUBLIC,
        audit_action="account_registered",
        body={
            "email": generate_email,
            "code": request_registration_code,
            "displayName": "Nia Okafor",
            "password": NEW_PASSWORD,
        },
    ),
    Route(
        "POST /auth/password-reset",
        Access.PUBLIC,
        audit_action="password_reset_requested",
        body={"email": get_owner_email},
    ),
    Route(
        "POST /auth/password-reset/confirm",
        Access.PUBLIC,
        audit_action="password_reset",
        body={"email": get_owner_email, "code": request_password_reset_code, "password": NEW_PASSWORD},
    ),
    Route("GET /me", Access.SIGNED_IN),
    Route("PATCH /me", Access.SIGNED_IN, audit_action="profile_updated", body={"displayName": "Nia Okafor"}),
    Route(
        "POST /me/password",
        Access.SIGNED_IN,
        audit_action="password_changed",
        body={"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD},
    ),
    Route("GET /me/sessions", Access.SIGNED_IN),
    Route(
        "POST /me/sessions/{session_id}/revoke",
        Access.SIGNED_IN,
        audit_action="session_revoked",
        path={"session_id": create_second_session},
    ),
]
