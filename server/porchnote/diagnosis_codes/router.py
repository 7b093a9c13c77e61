from fastapi import APIRouter

router = APIRouter(tags=["diagnosis_codes"])
