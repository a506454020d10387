from typing import Any, ClassVar

from crewday.core.schemas import ApiModel
from crewday.core.translations import Language, translate_message


class ErrorBody(ApiModel):
    code: str
    message: str
    field_errors: dict[str, str] | None = None
    details: dict[str, Any] | None = None

    model_config = ApiModel.model_config | {"json_schema_serialization_defaults_required": False}


class ApiError(Exception):
    """A refusal that is reported to the client.

    `code` is the key of a message in a `messages.toml`, and `parameters` fill its placeholders.
    `field` is the camelCase name of the input to show the message beside. `details` is sent to the client as it is.
    """

    status_code: ClassVar[int]

    def __init__(
        self, code: str, *, field: str | None = None, details: dict[str, Any] | None = None, **parameters: object
    ) -> None:
        super().__init__(code, parameters)
        self.code = code
        self.field = field
        self.details = details
        self.parameters = parameters

    def build_body(self, language: Language) -> ErrorBody:
        message = translate_message(self.code, language, self.parameters)
        field_errors = {self.field: message} if self.field else None
        return ErrorBody(code=self.code, message=message, field_errors=field_errors, details=self.details)


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    """The member can see the record but may not take this action."""

    status_code = 403


class NotFoundError(ApiError):
    """The record does not exist, or the member may not see it."""

    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class ContentTooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429


class InternalError(ApiError):
    status_code = 500


class UnavailableError(ApiError):
    """A temporary failure. Clients retry it."""

    status_code = 503
