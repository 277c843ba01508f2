from typing import Annotated

from pydantic import Field

from deskbell.api.fields import Text

MAX_REASON_LENGTH = 500

Reason = Annotated[Text, Field(max_length=MAX_REASON_LENGTH)]
