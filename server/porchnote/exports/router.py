from fastapi import APIRouter

import porchnote.exports.models  # noqa: F401

router = APIRouter(tags=["exports"])
