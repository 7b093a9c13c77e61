"""The sections that show the care given: tasks, diagnoses, medications, notes and signatures."""

from pathlib import Path
from uuid import UUID
from zoneinfo import ZoneInfo

from reportlab.platypus import CondPageBreak, Flowable, HRFlowable, KeepTogether

from porchnote.chart_pdf.formatting import format_count, format_enum, format_instant, join_parts
from porchnote.chart_pdf.graphics import PHOTOS_PER_ROW, PhotoRow, SignatureDrawing
from porchnote.chart_pdf.layout import build_field, build_grid, build_section, build_table
from porchnote.chart_pdf.schemas import ChartDocument
from porchnote.chart_pdf.text import CAPTION, HEADING, RULE_COLOUR, STRONG, build_paragraph
from porchnote.charting.models import Signer
from porchnote.charting.schemas import ChartContent, NoteResponse, SignatureResponse
from porchnote.patients.schemas import DiagnosisContent, MedicationContent
from porchnote.visits.schemas import VisitResponse
from porchnote.visits.tasks import TaskResult

# A note's title moves to the next page unless this many points remain for it and its first lines.
_MIN_NOTE_HEIGHT = 60


def build_task_section(content: ChartContent) -> list[Flowable]:
    rows = [
        (
            format_enum(task.code),
            task.category,
            "No result" if task.result is TaskResult.PENDING else format_enum(task.result),
            task.note or "",
        )
        for task in content.tasks
    ]
    return build_section(
        "Tasks", build_table({"Task": 0.24, "Type": 0.09, "Result": 0.13, "Note": 0.54}, rows)
    )


def build_diagnosis_section(content: ChartContent) -> list[Flowable]:
    rows = [
        _build_clinical_row(diagnosis, diagnosis.code, diagnosis.description)
        for diagnosis in content.diagnoses
    ]
    return build_section(
        "Diagnoses", build_table({"ICD-10-CM": 0.13, "Description": 0.67, "Status": 0.2}, rows)
    )


def build_medication_section(content: ChartContent) -> list[Flowable]:
    rows = [
        _build_clinical_row(
            medication, medication.name, medication.dose, medication.route, medication.frequency
        )
        for medication in content.medications
    ]
    columns = {"Medication": 0.28, "Dose": 0.15, "Route": 0.15, "Frequency": 0.22, "Status": 0.2}
    return build_section("Medications", build_table(columns, rows))


def _build_clinical_row(record: DiagnosisContent | MedicationContent, *values: str) -> list[Flowable]:
    return [
        *(build_paragraph(value, is_struck_through=record.is_entered_in_error) for value in values),
        build_paragraph("Entered in error" if record.is_entered_in_error else format_enum(record.status)),
    ]


def build_note_section(
    visit: VisitResponse, content: ChartContent, document: ChartDocument
) -> list[Flowable]:
    return build_section("Notes", _build_notes(content.notes, visit, document))


def build_unsigned_note_section(
    visit: VisitResponse, content: ChartContent, document: ChartDocument
) -> list[Flowable]:
    """Show addenda, conflict notes and notes on a returned chart, which the snapshot does not contain."""
    snapshot_note_ids = {note.id for note in content.notes}
    notes = [
        note for note in visit.notes if note.id not in snapshot_note_ids and (note.text or note.photo_ids)
    ]
    if not notes:
        return []
    return build_section("Notes outside the submitted chart", _build_notes(notes, visit, document))


def _build_notes(notes: list[NoteResponse], visit: VisitResponse, document: ChartDocument) -> list[Flowable]:
    flowables: list[Flowable] = []
    for note in notes:
        title = join_parts(
            format_enum(note.type),
            "arrived after the visit had changed" if note.is_conflict else None,
            "entered in error" if note.is_entered_in_error else None,
            separator=", ",
        )
        flowables += [
            CondPageBreak(_MIN_NOTE_HEIGHT),
            HRFlowable("100%", 0.5, color=RULE_COLOUR, spaceBefore=7 if flowables else 0, spaceAfter=5),
            build_paragraph(title, STRONG),
            build_paragraph(
                f"{note.author_name} · {format_instant(note.created_at, document.time_zone)}", CAPTION
            ),
            build_paragraph(note.text, is_struck_through=note.is_entered_in_error),
            *_build_photos(note, visit, document.photo_paths),
        ]
    return flowables


def _build_photos(note: NoteResponse, visit: VisitResponse, photo_paths: dict[UUID, Path]) -> list[Flowable]:
    """Return the note's photos that are in `photo_paths`, and a line that accounts for the others."""
    uploaded_ids = [photo_id for photo_id in note.photo_ids if photo_id in visit.uploaded_photo_ids]
    paths = [photo_paths[photo_id] for photo_id in uploaded_ids if photo_id in photo_paths]
    flowables: list[Flowable] = [
        PhotoRow(paths[index : index + PHOTOS_PER_ROW]) for index in range(0, len(paths), PHOTOS_PER_ROW)
    ]
    for photo_count, explanation in (
        (len(uploaded_ids) - len(paths), "on file, not included in this copy"),
        (len(note.photo_ids) - len(uploaded_ids), "not yet received from the phone"),
    ):
        if photo_count:
            flowables.append(build_paragraph(f"{format_count(photo_count, 'photo')} {explanation}.", CAPTION))
    return flowables


def build_signature_section(
    visit: VisitResponse, content: ChartContent, time_zone: ZoneInfo
) -> list[Flowable]:
    signatures = {signature.signer: signature for signature in content.signatures}
    cells = [
        [*build_field(label, name), *_build_signature(signatures.get(signer), visit, time_zone)]
        for signer, label, name in (
            (Signer.PATIENT, "Patient", visit.patient_name),
            (Signer.STAFF, "Caregiver", visit.caregiver_name),
        )
    ]
    return [KeepTogether([build_paragraph("Signatures", HEADING), build_grid([cells])])]


def _build_signature(
    signature: SignatureResponse | None, visit: VisitResponse, time_zone: ZoneInfo
) -> list[Flowable]:
    if signature is None:
        return [build_paragraph("No signature was collected in the app.")]
    caption = (
        f"{'Signed' if signature.svg_path else 'Recorded'} {format_instant(signature.signed_at, time_zone)}"
    )
    if signature.submission_number < visit.submission_count:
        caption += f"\nApplies to submission {signature.submission_number}, not to later changes."
    mark = (
        SignatureDrawing(signature.svg_path)
        if signature.svg_path
        else build_paragraph(f"Unable to sign: {signature.unable_reason}")
    )
    return [mark, build_paragraph(caption, CAPTION)]
