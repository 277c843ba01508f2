"""Request field types for codes and PINs."""

from typing import Annotated

from pydantic import StringConstraints

SIX_ASCII_DIGITS = StringConstraints(pattern=r"^[0-9]{6}$")

Code = Annotated[str, SIX_ASCII_DIGITS]
Pin = Annotated[str, SIX_ASCII_DIGITS]
