from typing import Annotated

import typer
import uvicorn

from parapet.settings import ServerSettings, load_settings

# The only message that a client sends is its token.
MAX_WEBSOCKET_MESSAGE_SIZE_BYTES = 4096
SHUTDOWN_TIMEOUT_SECONDS = 30

app = typer.Typer()


@app.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(help="Port to listen on.")] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of API processes.")] = 1,
) -> None:
    """Run the API. Set FORWARDED_ALLOW_IPS to the proxy's address if it is on another host."""
    # Fails once here, instead of in each worker that uvicorn would restart.
    load_settings(ServerSettings)
    uvicorn.run(
        "parapet.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_SIZE_BYTES,
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        # The proxy logs requests.
        access_log=False,
        server_header=False,
    )
