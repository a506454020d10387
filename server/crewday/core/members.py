from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import BindParameter, Boolean, Uuid, bindparam


@dataclass(frozen=True, slots=True)
class CurrentMember:
    """The member that a service acts for."""

    id: UUID
    org_id: UUID
    dept_id: UUID | None
    name: str
    is_admin: bool

    @property
    def bind_values(self) -> dict[str, object]:
        """Parameters for a statement that was built with `BOUND_MEMBER`."""
        return {
            "current_member_id": self.id,
            "current_org_id": self.org_id,
            "current_dept_id": self.dept_id,
            "current_is_admin": self.is_admin,
        }


class BoundMember:
    """Placeholders for the fields of `CurrentMember`.

    Building a statement costs more than running it. A frequent statement is built once, by passing `BOUND_MEMBER` to
    the same access function as every other statement, and is executed with `member.bind_values`.
    """

    id: BindParameter[UUID] = bindparam("current_member_id", type_=Uuid())
    org_id: BindParameter[UUID] = bindparam("current_org_id", type_=Uuid())
    dept_id: BindParameter[UUID] = bindparam("current_dept_id", type_=Uuid())
    is_admin: BindParameter[bool] = bindparam("current_is_admin", type_=Boolean())


BOUND_MEMBER = BoundMember()

MemberScope = CurrentMember | BoundMember
