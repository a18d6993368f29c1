from fastapi import APIRouter, Depends, UploadFile

from kickstand.auth.dependencies import require_staff
from kickstand.core.dependencies import Session
from kickstand.inventory_import import report, service
from kickstand.inventory_import.schemas import ImportCounts, ImportReport

router = APIRouter(prefix="/staff/inventory-imports", tags=["vehicles"], dependencies=[Depends(require_staff)])


@router.post("/preview")
async def preview_inventory_import(file: UploadFile, session: Session) -> ImportReport:
    return report.build_report(await service.plan_import(session, await file.read()))


@router.post("")
async def import_inventory(file: UploadFile, session: Session) -> ImportCounts:
    """Write the valid rows. Sending the same file again changes nothing more."""
    plan = await service.plan_import(session, await file.read(), for_update=True)
    await service.apply_import(session, plan)
    return report.count_outcomes(plan)
