from deskbell.api.access import ANY_STAFF
from deskbell.api.pagination import PageQuery
from deskbell.api.router import Router
from deskbell.api.schemas import IdPath
from deskbell.auth.caller import get_current_center, get_current_staff_member
from deskbell.idempotency.creation import create_record_once
from deskbell.team import post_service
from deskbell.team.invalidation import TEAM_POSTS_TAG
from deskbell.team.post_schemas import CreateTeamPostBody, TeamPostPageSchema, TeamPostSchema

router = Router(TEAM_POSTS_TAG)


@router.get("/team-posts", access=ANY_STAFF)
def list_team_posts(query: PageQuery) -> TeamPostPageSchema:
    page = post_service.list_posts(get_current_center().id, query)
    return TeamPostPageSchema.model_validate(page)


@router.post("/team-posts", access=ANY_STAFF, status=201)
def create_team_post(body: CreateTeamPostBody) -> TeamPostSchema:
    author = get_current_staff_member()
    post_id = create_record_once(body, lambda: post_service.create_post(author, body.body))
    return TeamPostSchema.model_validate(post_service.get_post(author.center_id, post_id))


@router.delete("/team-posts/<id>", access=ANY_STAFF)
def delete_team_post(path: IdPath) -> None:
    post_service.delete_post(get_current_staff_member(), path.id)
