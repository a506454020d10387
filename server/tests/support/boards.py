from tests.support.records import build_revision


async def create_board(admin_client, board_type="general", **fields):
    return await admin_client.post_json("/boards", {"name": "Lounge", "type": board_type, **fields})


async def get_board(client, board):
    return await client.get_json(f"/boards/{board['id']}")


async def send_post(client, board, **fields):
    body = {"title": "Budget plan", "body": "<p>Requests are due on Friday.</p>", **fields}
    return await client.post(f"/boards/{board['id']}/posts", json=body)


async def create_post(client, board, **fields):
    response = await send_post(client, board, **fields)
    assert response.status_code == 201, response.text
    return response.json()


async def put_post(client, post, **fields):
    content = {name: post[name] for name in ("title", "body", "fileIds", "isDraft")}
    body = {**content, **build_revision(post), **fields}
    return await client.put(f"/posts/{post['id']}", json=body)


async def update_post(client, post, **fields):
    response = await put_post(client, post, **fields)
    assert response.status_code == 200, response.text
    return response.json()


async def get_post(client, post):
    return await client.get_json(f"/posts/{post['id']}")


async def list_post_titles(client, board, **query):
    return [post["title"] for post in await client.get_items(f"/boards/{board['id']}/posts", **query)]
