from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, status
from fastapi.responses import JSONResponse

from parapet.accounts import devices
from parapet.api.dependencies import DatabaseDep, NowDep, PrincipalDep
from parapet.api.errors import describe_errors
from parapet.api.schemas import ActivationRequest, DeviceLimitResponse, DeviceResponse
from parapet.errors import ErrorCode

router = APIRouter(
    prefix="/devices", tags=["devices"], responses=describe_errors(ErrorCode.UNAUTHORIZED)
)


@router.get("")
async def list_devices(principal: PrincipalDep, database: DatabaseDep) -> list[DeviceResponse]:
    """Lists the account's active devices, the most recently seen first."""
    active_devices = await devices.list_active_devices(database, principal.account_id)
    return [DeviceResponse.model_validate(device) for device in active_devices]


@router.post(
    "/activate",
    response_model=DeviceResponse,
    responses=describe_errors(ErrorCode.DEVICE_LIMIT_REACHED, model=DeviceLimitResponse),
)
async def activate_device(
    body: ActivationRequest, principal: PrincipalDep, database: DatabaseDep, now: NowDep
) -> DeviceResponse | JSONResponse:
    """Activates the installation and binds the session to it. Idempotent per installation."""
    try:
        device = await devices.activate_device(
            database,
            principal,
            installation_id=body.installation_id,
            name=body.name,
            platform=body.platform,
            now=now,
        )
    except devices.DeviceLimitError as error:
        return JSONResponse(
            DeviceLimitResponse.model_validate(error).model_dump(mode="json", by_alias=True),
            status_code=status.HTTP_409_CONFLICT,
        )
    return DeviceResponse.model_validate(device)


@router.delete(
    "/{deviceId}",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_errors(ErrorCode.NOT_FOUND),
)
async def remove_device(
    device_id: Annotated[UUID, Path(alias="deviceId")],
    principal: PrincipalDep,
    database: DatabaseDep,
) -> None:
    """Deactivates a device and revokes its sessions. Removing it again succeeds."""
    await devices.remove_device(database, account_id=principal.account_id, device_id=device_id)
