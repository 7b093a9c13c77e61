from fastapi import APIRouter

router = APIRouter(tags=["agency_tasks"])
