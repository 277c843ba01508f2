"""The posts of a center's team board."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import joinedload

from deskbell.api.pagination import Page, PageQuery, fetch_page
from deskbell.errors import NotFoundError
from deskbell.extensions import db
from deskbell.models.memberships import Role, StaffMember
from deskbell.models.team import TeamPost
from deskbell.rows import fetch_or_404
from deskbell.team.invalidation import TEAM_POSTS_TAG, invalidate_staff_caches


def list_posts(center_id: UUID, query: PageQuery) -> Page[TeamPost]:
    statement = select(TeamPost).filter_by(center_id=center_id).options(joinedload(TeamPost.author))
    return fetch_page(statement, TeamPost.created_at, query)


def get_post(center_id: UUID, post_id: UUID) -> TeamPost:
    statement = select(TeamPost).filter_by(id=post_id, center_id=center_id)
    return fetch_or_404(statement, "team post", post_id)


def create_post(author: StaffMember, body: str) -> TeamPost:
    post = TeamPost(center_id=author.center_id, author=author, body=body)
    db.session.add(post)
    db.session.flush()
    invalidate_staff_caches(author.center_id, TEAM_POSTS_TAG)
    return post


def delete_post(caller: StaffMember, post_id: UUID) -> None:
    """Raises NotFoundError unless caller is the post's author or an admin."""
    statement = delete(TeamPost).filter_by(id=post_id, center_id=caller.center_id)
    if caller.role is not Role.ADMIN:
        statement = statement.filter_by(author_id=caller.id)
    if db.session.scalar(statement.returning(TeamPost.id)) is None:
        raise NotFoundError("team post", post_id)
    invalidate_staff_caches(caller.center_id, TEAM_POSTS_TAG)
