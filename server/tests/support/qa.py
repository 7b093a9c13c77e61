"""Moves a chart through QA."""

from tests.support.server import parse_success


async def return_chart(agency, visit_id):
    body = {"comment": "Please describe the meal."}
    return parse_success(await agency.manager.post(f"/visits/{visit_id}/return", json=body))


async def approve_chart(agency, visit_id):
    return parse_success(await agency.manager.post(f"/visits/{visit_id}/approve", json={}))


async def resubmit_chart(chart):
    parse_success(await chart.record_signature("staff"))
    return parse_success(await chart.send_operation("POST", "resubmit", {}))


async def get_chart_review(agency, visit_id):
    return parse_success(await agency.manager.get(f"/visits/{visit_id}/review"))
