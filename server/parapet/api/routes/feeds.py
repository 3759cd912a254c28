from fastapi import APIRouter

router = APIRouter(prefix="/operator/feeds", tags=["operator"])
