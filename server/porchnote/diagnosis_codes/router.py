from fastapi import APIRouter

from porchnote.auth.dependencies import MemberContext
from porchnote.core.schemas import Page
from porchnote.diagnosis_codes import service
from porchnote.diagnosis_codes.schemas import DiagnosisCodeResponse, SearchDiagnosisCodesRequest

router = APIRouter(tags=["diagnosis codes"])


@router.post("/diagnosis-codes/search")
async def search_diagnosis_codes(
    body: SearchDiagnosisCodesRequest, context: MemberContext
) -> Page[DiagnosisCodeResponse]:
    return Page(items=await service.search_diagnosis_codes(context, body.query), next_cursor=None)
