from crewday.chat.models import MessageKind
from crewday.chat.schemas import MessageView
from crewday.core.session import ServiceSession
from crewday.core.targets import Target, TargetType
from crewday.search.index import SearchDocument, index_document
from crewday.search.models import SearchScope


def build_message_target(message: MessageView) -> Target:
    return Target(TargetType.MESSAGE, message.id, parent_id=message.room_id)


async def index_message(session: ServiceSession, message: MessageView) -> None:
    parts = [message.text]
    if message.link:
        parts.append(message.link.title)
    # The file name of a recording is generated, so it says nothing about the message.
    if message.kind is not MessageKind.VOICE:
        parts += [part for attachment in message.attachments for part in (attachment.name, attachment.caption)]
    document = SearchDocument(
        source=build_message_target(message),
        scope=SearchScope.CHAT,
        title="",
        text="\n".join(filter(None, parts)),
        author_id=message.sender_id,
        occurred_at=message.created_at,
        access_ids=[message.room_id],
    )
    await index_document(session, document)
