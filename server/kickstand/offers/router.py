from fastapi import APIRouter

from kickstand.offers import models  # noqa: F401 - registers the tables

router = APIRouter()
