from porchnote.core.fields import Name
from porchnote.core.schemas import ApiModel


class SearchDiagnosisCodesRequest(ApiModel):
    query: Name


class DiagnosisCodeResponse(ApiModel):
    code: str
    description: str
